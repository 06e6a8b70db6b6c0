import '../../dev/generate-assets';

export { ensureWebExport as default } from '../../dev/web-export';

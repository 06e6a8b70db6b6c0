export * from './encode-location-index';
export * from './format/index-format-error';
export { isNewerIndex } from './index-version';
export type * from './location-index.types';
export * from './open-location-index';
export {
  DEFAULT_RESULT_LIMIT,
  MAX_QUERY_LENGTH,
  MIN_QUERY_LENGTH,
} from './search/search-segments';

export * from './encode-location-index';
export * from './index-format-error';
export type * from './location-index.types';
export * from './open-location-index';

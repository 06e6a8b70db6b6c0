export type * from './location-index.types';

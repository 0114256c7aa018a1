export * from './conditions';
export { fold, searchSpelling } from './fold';
export * from './in-memory';
export * from './lists';
export * from './plan';
export * from './query';
export * from './search-text';

export { fold, searchSpelling } from './fold';
export * from './query';
export * from './search-text';

export { fold } from './fold';
export * from './query';
export * from './search-text';

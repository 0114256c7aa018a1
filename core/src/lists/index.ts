export * from './conditions';
export * from './in-memory';
export * from './lists';
export * from './plan';

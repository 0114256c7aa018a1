export * from './typed-currency';
export * from './wire';
export * from './working-shop';

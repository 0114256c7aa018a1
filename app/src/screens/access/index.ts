// Imported by name, these and their fields run only when they are shown.
export { default as ShopSetup } from './ShopSetup';
export { default as SignIn } from './SignIn';

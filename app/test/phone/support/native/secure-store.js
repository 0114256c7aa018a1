import { nativeCall, phone } from '../phone';

function valid(key) {
  if (!/^[\w.-]+$/.test(key)) throw new Error('Invalid key provided to SecureStore');
  return key;
}

export const AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY = 'this device only';
export const getItemAsync = nativeCall((key) => phone.secureStore.get(valid(key)) ?? null);
export const setItemAsync = nativeCall((key, value) => void phone.secureStore.set(valid(key), value));
export const deleteItemAsync = nativeCall((key) => void phone.secureStore.delete(valid(key)));

import { Platform } from 'react-native';
import { nativeCall, phone } from '../phone';

const ANDROID_CURSOR_BYTES = 2 * 1024 * 1024;

function read(key) {
  const value = phone.storage.get(key) ?? null;
  if (Platform.OS === 'android' && Buffer.byteLength(value ?? '') > ANDROID_CURSOR_BYTES)
    throw new Error('Row too big to fit into CursorWindow');
  return value;
}

function write(pairs) {
  if (!pairs.every(([key]) => phone.hasRoomFor(key))) throw new Error('database or disk is full (code 13 SQLITE_FULL)');
  for (const [key, value] of pairs) phone.storage.set(key, value);
}

export default {
  getItem: nativeCall(read),
  setItem: nativeCall((key, value) => write([[key, value]])),
  removeItem: nativeCall((key) => void phone.storage.delete(key)),
  getAllKeys: nativeCall(() => [...phone.storage.keys()]),
  multiGet: nativeCall((keys) => keys.map((key) => [key, read(key)])),
  multiSet: nativeCall((pairs) => {
    if (pairs.length === 0) throw new Error('[AsyncStorage] Expected array of key-value pairs as first argument');
    write(pairs);
  }),
  multiRemove: nativeCall((keys) => keys.forEach((key) => phone.storage.delete(key))),
  clear: nativeCall(() => phone.storage.clear()),
};

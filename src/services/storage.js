import { createMMKV } from 'react-native-mmkv';

/** Returns a synchronous string store. `setItem` throws when the value cannot be written. */
export function createStorage() {
  const mmkv = createMMKV({ id: 'earmark' });
  return {
    getItem: key => mmkv.getString(key),
    setItem: (key, value) => mmkv.set(key, value),
    removeItem: key => mmkv.remove(key),
    getKeys: () => mmkv.getAllKeys(),
  };
}

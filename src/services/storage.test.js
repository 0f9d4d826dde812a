import { createStorage } from './storage';

// MMKV uses its own in-memory implementation under Jest, but still imports this native module.
jest.mock('react-native-nitro-modules', () => ({}));

test('returns a stored value', () => {
  const storage = createStorage();

  storage.setItem('theme', 'dark');

  expect(storage.getItem('theme')).toBe('dark');
});

test('returns undefined for a removed key', () => {
  const storage = createStorage();
  storage.setItem('theme', 'dark');

  storage.removeItem('theme');

  expect(storage.getItem('theme')).toBeUndefined();
});

test('lists the stored keys', () => {
  const storage = createStorage();
  storage.setItem('theme', 'dark');
  storage.setItem('session', '{}');

  expect(storage.getKeys()).toEqual(['theme', 'session']);
});

test('throws when MMKV rejects a write', () => {
  expect(() => createStorage().setItem('', 'dark')).toThrow('empty key');
});

import { createFakeStorage } from '../../dev/fakes/storage';
import { DEVICE_KEYS, getBackupKey, getUserKeys, removeUserKeys } from './keys';

test('removeUserKeys removes every key of one user and no other key', () => {
  const storage = createFakeStorage();
  const userKeys = Object.values(getUserKeys('first'));
  const otherKeys = [
    DEVICE_KEYS.theme,
    ...Object.values(getUserKeys('second')),
  ];
  [...userKeys, ...userKeys.map(getBackupKey), ...otherKeys].forEach(key =>
    storage.setItem(key, '{}'),
  );

  removeUserKeys(storage, 'first');

  expect(storage.getKeys()).toEqual(otherKeys);
});

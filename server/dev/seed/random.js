import { hash } from 'node:crypto';

/** Returns a generator whose sequence depends only on `seed`. */
export function createRandom(seed) {
  let index = 0;
  const getFraction = () =>
    hash('sha1', `${seed}:${index++}`, 'buffer').readUInt32BE() / 2 ** 32;
  const getInteger = (min, max) =>
    min + Math.floor(getFraction() * (max - min + 1));
  const pickElement = elements => elements[getInteger(0, elements.length - 1)];
  return { getFraction, getInteger, pickElement };
}

import { expect, test } from 'vitest';
import { partitionByKeys } from '../../src/catalog/import/partitionByKeys.js';

const listCharacters = text => [...text];

test('distributes values without a common key evenly', () => {
  expect(partitionByKeys(['a', 'b', 'c', 'd'], listCharacters, 2)).toEqual([
    ['a', 'c'],
    ['b', 'd'],
  ]);
});

test('keeps two values together when a later value has a key of each', () => {
  expect(partitionByKeys(['a', 'b', 'c', 'ab'], listCharacters, 4)).toEqual([
    ['a', 'b', 'ab'],
    ['c'],
  ]);
});

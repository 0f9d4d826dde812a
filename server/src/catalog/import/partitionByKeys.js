import { minBy, times } from 'lodash-es';

/** Returns, for each list of keys, the index that represents its connected component (union-find). */
function findComponentRoots(keyLists) {
  const parents = keyLists.map((keys, index) => index);
  function findRoot(startIndex) {
    let index = startIndex;
    while (parents[index] !== index) {
      parents[index] = parents[parents[index]];
      index = parents[index];
    }
    return index;
  }

  const indexesByKey = new Map();
  keyLists.forEach((keys, index) => {
    for (const key of keys) {
      parents[findRoot(indexesByKey.get(key) ?? index)] = index;
      indexesByKey.set(key, index);
    }
  });
  return keyLists.map((keys, index) => findRoot(index));
}

/**
 * Splits `values` into at most `partitionCount` arrays, and keeps their order in each.
 * Values that have one of `getKeys(value)` in common are in the same array.
 */
export function partitionByKeys(values, getKeys, partitionCount) {
  const partitions = times(partitionCount, () => []);
  const partitionsByRoot = new Map();
  findComponentRoots(values.map(getKeys)).forEach((root, index) => {
    const partition = partitionsByRoot.get(root) ?? minBy(partitions, 'length');
    partitionsByRoot.set(root, partition);
    partition.push(values[index]);
  });
  return partitions.filter(partition => partition.length > 0);
}

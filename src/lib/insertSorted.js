function findInsertionIndex(sortedRows, row, compareRows) {
  let lowIndex = 0;
  let highIndex = sortedRows.length;
  while (lowIndex < highIndex) {
    const middleIndex = Math.floor((lowIndex + highIndex) / 2);
    if (compareRows(sortedRows[middleIndex], row) < 0) {
      lowIndex = middleIndex + 1;
    } else {
      highIndex = middleIndex;
    }
  }
  return lowIndex;
}

/** Returns `sortedRows` with `newRows` in order. Unlike a sort, it does not compare every row. */
export function insertSorted(sortedRows, newRows, compareRows) {
  const segments = [];
  let startIndex = 0;
  for (const row of [...newRows].sort(compareRows)) {
    const endIndex = findInsertionIndex(sortedRows, row, compareRows);
    segments.push(sortedRows.slice(startIndex, endIndex), [row]);
    startIndex = endIndex;
  }
  return segments.flat().concat(sortedRows.slice(startIndex));
}

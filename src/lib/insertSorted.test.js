import fc from 'fast-check';
import sortBy from 'lodash/sortBy';
import subtract from 'lodash/subtract';
import { insertSorted } from './insertSorted';

test('returns the same order as a sort', () => {
  const rowsArbitrary = fc.array(fc.nat(20));

  fc.assert(
    fc.property(rowsArbitrary, rowsArbitrary, (rows, newRows) => {
      expect(insertSorted(sortBy(rows), newRows, subtract)).toEqual(
        sortBy([...rows, ...newRows]),
      );
    }),
    { seed: 1 },
  );
});

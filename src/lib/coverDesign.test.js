import times from 'lodash/times';
import { getCoverDesign } from './coverDesign';

test('keeps the cover when only the case of the title changes', () => {
  const item = { kind: 'album', artistName: 'Miles Davis' };

  expect(getCoverDesign({ ...item, title: 'Kind Of Blue' })).toEqual(
    getCoverDesign({ ...item, title: 'Kind of Blue' }),
  );
});

test('has at least 2,000 variants', () => {
  const designs = times(20_000, index =>
    JSON.stringify(getCoverDesign({ kind: 'album', title: `Album ${index}` })),
  );

  expect(new Set(designs).size).toBeGreaterThanOrEqual(2000);
});

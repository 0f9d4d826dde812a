import { buildConcert } from '../../tests/support/concertFixtures';
import { buildItem, buildLog } from '../../tests/support/fixtures';
import {
  buildDiaryEntries,
  buildDiaryRows,
  findMonthIndex,
  formatPlayNumber,
} from './diary';

function buildLogs(...dates) {
  return dates.map(listenedOn => buildLog({ listenedOn }));
}

test.each([
  [
    ['2026-06-10', '2026-05-01', null],
    ['2026-07-01', '2026-06-10', '2026-05-01', '2019-02-09', null],
  ],
  [['2026-06-10'], ['2026-07-01', '2026-06-10', '2019-02-09']],
  [[], ['2026-07-01', '2019-02-09']],
])('merges logs dated %j with concerts, undated last', (logDates, expected) => {
  const concerts = ['2026-07-01', '2019-02-09'].map(attendedOn =>
    buildConcert({ attendedOn }),
  );

  const entries = buildDiaryEntries(buildLogs(...logDates), concerts);

  expect(entries.map(entry => entry.date)).toEqual(expected);
});

test('numbers the plays of each item from the oldest', () => {
  const item = buildItem();
  const logs = [buildLog({ item }), buildLog(), buildLog({ item })];

  const entries = buildDiaryEntries(logs, []);

  expect(entries.map(entry => entry.playNumber)).toEqual([2, 1, 1]);
});

test('starts each month, and the undated logs, with a row that counts its entries', () => {
  const logs = buildLogs('2026-06-10', '2026-06-01', '2025-06-30', null);

  expect(buildDiaryRows(buildDiaryEntries(logs, []))).toMatchObject([
    { type: 'month', month: '2026-06', entryCount: 2 },
    { type: 'log' },
    { type: 'log' },
    { type: 'month', month: '2025-06', entryCount: 1 },
    { type: 'log' },
    { type: 'month', month: 'undated', entryCount: 1 },
    { type: 'log' },
  ]);
});

test('marks only the first entry of each day', () => {
  const logs = buildLogs('2026-06-10', '2026-06-10', '2026-06-09');

  const [, ...rows] = buildDiaryRows(buildDiaryEntries(logs, []));

  expect(rows.map(row => row.isFirstOfDay)).toEqual([true, false, true]);
});

test.each([
  [undefined, null],
  [1, null],
  [2, '2nd\u00a0listen'],
  [4, '4th\u00a0listen'],
  [11, '11th\u00a0listen'],
  [21, '21st\u00a0listen'],
  [113, '113th\u00a0listen'],
])('formats play number %s as %s', (playNumber, expected) => {
  expect(formatPlayNumber(playNumber)).toBe(expected);
});

test.each([
  ['2026-06', '2026-06'],
  ['2026-05', '2026-03'],
  ['2019-01', '2026-01'],
  ['undated', '2026-01'],
])('findMonthIndex of %s is the index of %s', (month, expectedMonth) => {
  const rows = ['2026-06', '2026-03', '2026-01'].map(rowMonth => ({
    type: 'month',
    month: rowMonth,
  }));

  expect(rows[findMonthIndex(rows, month)].month).toBe(expectedMonth);
});

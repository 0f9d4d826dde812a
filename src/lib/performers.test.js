import { mergePerformers, parseLineup } from './performers';

test('parseLineup splits only at line breaks', () => {
  expect(parseLineup(' Earth, Wind & Fire \r\n\nAC/DC\n')).toEqual([
    'Earth, Wind & Fire',
    'AC/DC',
  ]);
});

test('mergePerformers keeps the first spelling of a repeated name', () => {
  expect(mergePerformers(['Sigur Rós'], ['sigur  ros', 'Low'])).toEqual([
    'Sigur Rós',
    'Low',
  ]);
});

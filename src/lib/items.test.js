import { buildItem } from '../../tests/support/fixtures';
import { filterItems } from './items';

const items = [
  buildItem({ title: 'Blue', artistName: 'Joni Mitchell' }),
  buildItem({ title: 'Homogenic', artistName: 'Björk' }),
  buildItem({ title: 'First Love', artistName: '宇多田ヒカル' }),
  buildItem({ title: 'Jóga', artistName: 'Björk', kind: 'song' }),
  buildItem({ title: "Razor's Edge", artistName: 'AC/DC' }),
];

test.each([
  ['joni blue', ['Blue']],
  ['BJORK', ['Homogenic']],
  ['ヒカル', ['First Love']],
  ['acdc', ["Razor's Edge"]],
  ['razor’s', ["Razor's Edge"]],
  ['.*', []],
])('finds the albums that match "%s"', (query, expectedTitles) => {
  const matches = filterItems(items, { query, kind: 'album' });

  expect(matches.map(item => item.title)).toEqual(expectedTitles);
});

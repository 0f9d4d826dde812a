import { getExcerpt } from './excerpts';

test('keeps a text of 140 characters whole', () => {
  const text = 'a'.repeat(140);

  expect(getExcerpt(text)).toBe(text);
});

test.each(['b', '👩‍🎤', '🇯🇵', 'e\u0301'])(
  'ends with the whole of %s when it is the 140th character',
  character => {
    const start = 'a'.repeat(139) + character;

    expect(getExcerpt(`${start} and more`)).toBe(`${start}…`);
  },
);

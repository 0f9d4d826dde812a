import { buildShareLink, parseShareLink } from './shareLinks';

const API_URL = 'https://earmark.example';
const ID = '0b0f6f0e-52d5-4c0c-9a55-0d6a4f1c2e3b';

test.each([
  [`${API_URL}/s/list/abc123`, { slug: 'abc123' }],
  [`${API_URL}/s/list/abc123/?ref=chat#top`, { slug: 'abc123' }],
  [`earmark://s/log/${ID}`, { subjectType: 'log', subjectId: ID }],
  [
    `earmark://s/user/${ID.toUpperCase()}`,
    { subjectType: 'user', subjectId: ID },
  ],
])('parses %s', (url, expectedSubject) => {
  expect(parseShareLink(API_URL, url)).toEqual(expectedSubject);
});

test.each([
  '',
  'earmark://',
  'earmark://s/list/',
  'earmark://s/list/../me',
  'earmark://s/list/%E0%A4%A',
  'earmark://s/list/abc/entries',
  'earmark://s/log/42',
  `earmark://s/venue/${ID}`,
  `${API_URL}.other.example/s/list/abc123`,
])('rejects "%s"', url => {
  expect(parseShareLink(API_URL, url)).toBeNull();
});

test('builds the link of a profile from its id', () => {
  const user = { id: ID, displayName: 'Ada', handle: 'ada' };

  expect(buildShareLink(API_URL, 'user', user)).toEqual({
    message: 'Ada (@ada) on Earmark',
    url: `${API_URL}/s/user/${ID}`,
  });
});

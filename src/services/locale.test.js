import { createLocale } from './locale';

jest.mock('react-native-localize', () => ({ getCountry: () => 'NL' }));

test('returns the country setting as the region', () => {
  expect(createLocale().getRegion()).toBe('NL');
});

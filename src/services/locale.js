import { getCountry } from 'react-native-localize';

export function createLocale() {
  return {
    /** Returns the ISO 3166-1 alpha-2 code of the phone's region setting. */
    getRegion: () => getCountry(),
  };
}

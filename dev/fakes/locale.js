export function createFakeLocale() {
  let region = 'US';
  return {
    getRegion: () => region,
    setRegion(value) {
      region = value;
    },
  };
}

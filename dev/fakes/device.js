export function createFakeDevice() {
  return { getPlatform: () => 'ios' };
}

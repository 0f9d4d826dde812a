export function createFakeSystem() {
  const openedUrls = [];
  return {
    openedUrls,
    openUrl: async url => openedUrls.push(url),
    openSettings: async () => openedUrls.push('app-settings:'),
  };
}

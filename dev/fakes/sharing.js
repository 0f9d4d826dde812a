export function createFakeSharing() {
  const sharedLinks = [];
  return { sharedLinks, shareLink: async link => sharedLinks.push(link) };
}

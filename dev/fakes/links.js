export function createFakeLinks(initialUrl = null) {
  const listeners = new Set();
  return {
    getInitialUrl: async () => initialUrl,
    addUrlListener(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    emitUrl: url => listeners.forEach(listener => listener(url)),
  };
}

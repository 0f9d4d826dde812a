export function createFakeNetwork() {
  const listeners = new Set();
  let isConnected = true;
  return {
    addConnectivityListener(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    isConnected: () => isConnected,
    setConnected(value) {
      isConnected = value;
      listeners.forEach(listener => listener(value));
    },
  };
}

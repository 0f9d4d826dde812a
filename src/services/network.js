import NetInfo from '@react-native-community/netinfo';

export function createNetwork(apiUrl) {
  // The default reachabilityUrl belongs to a third party.
  NetInfo.configure({
    reachabilityUrl: `${apiUrl}/health`,
    reachabilityTest: async response => response.status === 200,
  });
  return {
    /** Calls `listener(isConnected)` on each change and returns a function that removes it. */
    addConnectivityListener: listener =>
      NetInfo.addEventListener(state => listener(state.isConnected !== false)),
  };
}

/** Starts like a new installation: not permitted until `requestPermission` is granted. */
export function createFakeNotifications() {
  const displayedNotifications = [];
  const bufferedPresses = [];
  let pressListener = null;
  let isPermitted = false;
  let isRequestGranted = true;
  let requestCount = 0;
  return {
    displayedNotifications,
    isPermitted: async () => isPermitted,
    async requestPermission() {
      requestCount += 1;
      isPermitted = isRequestGranted;
    },
    displayNotification: async notification =>
      displayedNotifications.push(notification),
    removeNotifications: async () => displayedNotifications.splice(0),
    addPressListener(listener) {
      pressListener = listener;
      bufferedPresses.splice(0).forEach(data => listener(data));
      return () => {
        pressListener = null;
      };
    },
    getRequestCount: () => requestCount,
    /** Sets the system setting and the answer to later requests. */
    setPermitted(value) {
      isPermitted = value;
      isRequestGranted = value;
    },
    pressNotification: ({ data }) =>
      pressListener ? pressListener(data) : bufferedPresses.push(data),
  };
}

/**
 * Returns a PushSender that records its calls in memory and passes each to `delegate`.
 * @param {import('../src/notifications/storedPushSender.js').PushSender} delegate
 */
export function createFakePushSender(delegate) {
  const messages = [];
  const registrations = [];
  return {
    messages,
    registrations,
    send(userId, title, body, data) {
      messages.push({ userId, title, body, data });
      return delegate.send(userId, title, body, data);
    },
    registerToken(userId, token, platform) {
      registrations.push({ userId, token, platform });
      return delegate.registerToken(userId, token, platform);
    },
  };
}

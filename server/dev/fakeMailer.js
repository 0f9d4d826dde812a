/** Returns a mailer that keeps messages in memory and passes each to `onMessage`. */
export function createFakeMailer({ onMessage } = {}) {
  const messages = [];
  return {
    messages,
    async sendMail(message) {
      messages.push(message);
      onMessage?.(message);
    },
    getLatestCode(email) {
      const message = messages.findLast(({ to }) => to === email);
      return message?.text.match(/\d{6}/)[0];
    },
  };
}

import { createTransport } from 'nodemailer';

// Shorter than the request timeout of the app, so that the user sees the cause.
const SMTP_TIMEOUT_MS = 10_000;

export function createSmtpMailer({ smtpUrl, mailFrom }) {
  const transport = createTransport({
    url: smtpUrl,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
  return {
    sendMail: ({ to, subject, text }) =>
      transport.sendMail({ from: mailFrom, to, subject, text }),
  };
}

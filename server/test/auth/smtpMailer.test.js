import { expect, onTestFinished, test } from 'vitest';
import { createSmtpMailer } from '../../src/mail/smtpMailer.js';
import { startSmtpListener } from '../support/startSmtpListener.js';

test('delivers a message to an SMTP server', async () => {
  const { smtpUrl, deliveries, stopListener } = await startSmtpListener();
  onTestFinished(stopListener);
  const mailer = createSmtpMailer({
    smtpUrl,
    mailFrom: 'Earmark <hello@earmark.example>',
  });

  await mailer.sendMail({
    to: 'noor@example.com',
    subject: 'Code',
    text: 'Your code is 123456.',
  });

  expect(deliveries).toEqual([
    {
      from: 'hello@earmark.example',
      to: ['noor@example.com'],
      source: expect.stringContaining('Your code is 123456.'),
    },
  ]);
});

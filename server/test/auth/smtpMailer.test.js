import { once } from 'node:events';
import { text as readText } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';
import { expect, onTestFinished, test } from 'vitest';
import { createSmtpMailer } from '../../src/mail/smtpMailer.js';

async function startSmtpListener() {
  const deliveries = [];
  const listener = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    async onData(stream, { envelope }, callback) {
      deliveries.push({
        from: envelope.mailFrom.address,
        to: envelope.rcptTo.map(({ address }) => address),
        source: await readText(stream),
      });
      callback();
    },
  });
  await once(listener.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => listener.close());
  const smtpUrl = `smtp://127.0.0.1:${listener.server.address().port}`;
  return { smtpUrl, deliveries };
}

test('delivers a message to an SMTP server', async () => {
  const { smtpUrl, deliveries } = await startSmtpListener();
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

import { once } from 'node:events';
import { text as readText } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';

/** Starts an SMTP server on a free loopback port that appends each message to `deliveries`. */
export async function startSmtpListener() {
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
  const smtpUrl = `smtp://127.0.0.1:${listener.server.address().port}`;
  return { smtpUrl, deliveries, stopListener: () => listener.close() };
}

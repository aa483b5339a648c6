import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { getListeningPort } from '../network.ts';
import type { ReceivedEmail } from './ReceivedEmail.ts';

export interface SmtpSink {
  url: string;
  close(): Promise<void>;
}

/** Accepts every message on a free loopback port and delivers none. */
export async function startSmtpSink(onEmail: (email: ReceivedEmail) => void): Promise<SmtpSink> {
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    // Pooled clients keep idle connections open, which would delay close() by the default 30 seconds.
    closeTimeout: 1,
    onData(stream, session, callback) {
      const to = session.envelope.rcptTo.map(({ address }) => address);
      simpleParser(stream).then(({ subject = '', text = '', html }) => {
        onEmail({
          id: randomUUID(),
          to,
          subject,
          text,
          html: html || '',
          receivedAt: new Date().toISOString(),
        });
        callback();
      }, callback);
    },
  });
  // A client that is killed mid-message resets its connection, which is no failure of the sink.
  smtpServer.on('error', () => undefined);
  await once(smtpServer.listen(0, '127.0.0.1'), 'listening');

  return {
    url: `smtp://127.0.0.1:${getListeningPort(smtpServer.server)}`,
    close: () =>
      new Promise((resolve) => {
        smtpServer.close(resolve);
      }),
  };
}

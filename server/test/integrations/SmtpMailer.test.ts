import { once } from 'node:events';
import { SMTPServer } from 'smtp-server';
import { expect, onTestFinished, test } from 'vitest';
import { getListeningPort } from '../../dev/network.ts';
import type { ReceivedEmail } from '../../dev/mailbox/ReceivedEmail.ts';
import { startSmtpSink } from '../../dev/mailbox/startSmtpSink.ts';
import { SmtpMailer } from '../../src/integrations/email/SmtpMailer.ts';

const message = { to: 'maya@example.com', subject: 'Café ☕', heading: 'You were paid', paragraphs: [] };

function createMailer(smtpUrl: string) {
  const mailer = new SmtpMailer({ smtpUrl, from: 'Tuppence <hello@tuppence.test>' });
  onTestFinished(() => mailer.close());
  return mailer;
}

async function createMailerWithSink() {
  const emails: ReceivedEmail[] = [];
  const sink = await startSmtpSink((email) => emails.push(email));
  onTestFinished(() => sink.close());
  return { mailer: createMailer(sink.url), emails };
}

test('delivers an HTML part and a plain-text part', async () => {
  const { mailer, emails } = await createMailerWithSink();

  await mailer.sendEmail(message);

  expect(emails).toMatchObject([
    {
      to: ['maya@example.com'],
      subject: 'Café ☕',
      text: expect.stringMatching(/^You were paid\n/),
      html: expect.stringContaining('You were paid</h1>'),
    },
  ]);
});

test('keeps a line break in the subject from starting a header', async () => {
  const { mailer, emails } = await createMailerWithSink();

  await mailer.sendEmail({ ...message, subject: 'Title\r\nBcc: other@example.com' });

  expect(emails).toMatchObject([{ to: ['maya@example.com'], subject: 'Title Bcc: other@example.com' }]);
});

test("leaves the recipient's address out of a delivery error", async () => {
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 1,
    onRcptTo: ({ address }, _session, callback) => callback(new Error(`No mailbox for ${address}`)),
  });
  await once(smtpServer.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => smtpServer.close());
  const mailer = createMailer(`smtp://127.0.0.1:${getListeningPort(smtpServer.server)}`);

  await expect(mailer.sendEmail(message)).rejects.toThrow(
    new Error('Email delivery failed: code=EENVELOPE, responseCode=550'),
  );
});

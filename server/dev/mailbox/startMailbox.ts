import escapeHtml from 'escape-html';
import Fastify from 'fastify';
import { renderPage } from '../renderPage.ts';
import type { ReceivedEmail } from './ReceivedEmail.ts';
import { startSmtpSink } from './startSmtpSink.ts';

const MAX_EMAIL_COUNT = 2000;
const PAGE_EMAIL_COUNT = 100;
const REFRESH_INTERVAL_SECONDS = '3';

export interface Mailbox {
  smtpUrl: string;
  pageUrl: string;
  close(): Promise<void>;
}

/** Starts the SMTP sink and a site that shows what it received, newest first. Both bind to loopback. */
export async function startMailbox(port: number): Promise<Mailbox> {
  const emails: ReceivedEmail[] = [];
  const app = Fastify({ forceCloseConnections: true });

  app.get('/', (_request, reply) =>
    reply
      .type('text/html')
      .header('refresh', REFRESH_INTERVAL_SECONDS)
      .send(renderMailboxPage(emails.slice(0, PAGE_EMAIL_COUNT))),
  );
  app.get<{ Querystring: { to?: string } }>('/emails', ({ query: { to } }) =>
    emails.filter((email) => to === undefined || email.to.includes(to)),
  );
  app.get<{ Params: { id: string } }>('/emails/:id', (request, reply) => {
    const email = emails.find(({ id }) => id === request.params.id);
    return email ? reply.type('text/html').send(email.html) : reply.redirect('/');
  });

  const pageUrl = await app.listen({ host: '127.0.0.1', port });
  const sink = await startSmtpSink((email) => {
    emails.unshift(email);
    emails.splice(MAX_EMAIL_COUNT);
  });

  return {
    smtpUrl: sink.url,
    pageUrl,
    async close() {
      await Promise.all([sink.close(), app.close()]);
    },
  };
}

function renderMailboxPage(emails: ReceivedEmail[]): string {
  const items = emails.map(
    ({ id, to, subject, receivedAt }) => `<a class="panel" href="/emails/${id}">
<strong>${escapeHtml(subject)}</strong>
<p class="muted">To ${escapeHtml(to.join(', '))} at ${new Date(receivedAt).toLocaleTimeString()}</p>
</a>`,
  );
  return renderPage({
    overline: 'Tuppence development',
    title: 'Mailbox',
    bodyHtml:
      items.join('\n') || '<p class="panel">No email yet. Sign-in codes and notifications appear here.</p>',
  });
}

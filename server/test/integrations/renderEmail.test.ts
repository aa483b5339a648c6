import { expect, test } from 'vitest';
import { renderEmail } from '../../src/integrations/email/renderEmail.ts';

const message = {
  to: 'maya@example.com',
  subject: 'Subject',
  heading: 'Not approved',
  paragraphs: ['Sorry.'],
};
const markup = '"><b>&';

test.each([
  { subject: markup },
  { heading: markup },
  { paragraphs: [markup] },
  { quote: markup },
  { action: { label: markup, url: 'https://tuppence.test' } },
  { action: { label: 'Open', url: markup } },
])('escapes %j in the HTML part', (fields) => {
  const { html } = renderEmail({ ...message, ...fields });

  expect(html).toContain('&quot;&gt;&lt;b&gt;&amp;');
  expect(html).not.toContain(markup);
});

test("keeps a quote's line breaks in the HTML part", () => {
  expect(renderEmail({ ...message, quote: 'First\r\nSecond' }).html).toContain('First<br>Second');
});

test('puts every field in the plain-text part, unescaped', () => {
  const { text } = renderEmail({
    ...message,
    signInCode: '042137',
    quote: 'Q&A was empty.\nTask 2 too.',
    action: { label: 'Open My Work', url: 'https://tuppence.test/work' },
  });

  expect(text).toBe(
    'Not approved\n\nSorry.\n\n042137\n\n> Q&A was empty.\n> Task 2 too.\n\n' +
      'Open My Work: https://tuppence.test/work\n\n-- \nTuppence. Your two cents, paid in dollars.\n',
  );
});

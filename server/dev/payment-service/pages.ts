import { renderPage } from '../renderPage.ts';

const OVERLINE = 'Test payment service';
const TEST_NOTICE = '<p class="notice">This is a test. No real money moves.</p>';

const dollarFormat = new Intl.NumberFormat('en-US', { style: 'currency', currency: 'USD' });

export function renderCheckoutPage(amountCents: number): string {
  const amount = dollarFormat.format(amountCents / 100);
  return renderPage({
    overline: OVERLINE,
    title: 'Fund your project',
    bodyHtml: `${TEST_NOTICE}
<div class="panel"><p class="overline">Total to Tuppence</p><p class="amount">${amount}</p></div>
<div class="panel"><strong>Test card ending in 4242</strong><p class="muted">Saved for your next projects</p></div>
<form method="post">
<button name="outcome" value="succeeded">Pay ${amount}</button>
<button name="outcome" value="declined" class="secondary">Decline the payment</button>
</form>`,
  });
}

export function renderOnboardingPage(): string {
  return renderPage({
    overline: OVERLINE,
    title: 'Set up payouts',
    bodyHtml: `${TEST_NOTICE}
<p>Tuppence sends your rewards to this account as soon as they are approved.</p>
<div class="panel"><strong>Test bank account ending in 6789</strong><p class="muted">Checking, US dollars</p></div>
<form method="post">
<button name="outcome" value="active">Use this account</button>
<button name="outcome" value="pending" class="secondary">Finish later</button>
</form>`,
  });
}

export function renderMissingPage(): string {
  return renderPage({
    overline: OVERLINE,
    title: 'This link is no longer valid',
    bodyHtml: '<p>Go back to Tuppence and start again.</p>',
  });
}

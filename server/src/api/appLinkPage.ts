import escapeHtml from 'escape-html';

export function renderAppLinkPage(deepLink: string): string {
  return `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>Open in Tuppence</title>
<style>
  body { margin: 0; min-height: 100vh; display: grid; place-items: center; background: #0B0B0D; color: #FAFAFB;
    font: 500 16px/1.5 Manrope, system-ui, sans-serif; text-align: center; }
  main { width: min(340px, 100% - 40px); }
  h1 { margin: 16px 0 4px; font-size: 28px; letter-spacing: -0.8px; }
  p { margin: 0 0 32px; color: #A6A6B0; }
  a { display: block; padding: 14px; border-radius: 12px; background: #B09AFC; color: #130B2E; font-weight: 700;
    text-decoration: none; }
</style>
<main>
  <svg viewBox="0 0 64 64" width="72" height="72" aria-hidden="true">
    <path d="M24 6a20 20 0 1 1 0 40H6.5A2.5 2.5 0 0 1 4 43.5V26A20 20 0 0 1 24 6Z" fill="#9B7BFA"/>
    <path d="M42 20a19 19 0 0 1 19 19v16.5a2.5 2.5 0 0 1-2.5 2.5H42a19 19 0 0 1 0-38Z" fill="#8FEBB4"/>
    <path d="M47.5 34.2a7.2 7.2 0 1 0 0 9.6M42.2 28v22" fill="none" stroke="#0B0B0D" stroke-width="3.2" stroke-linecap="round"/>
  </svg>
  <h1>Continue in Tuppence</h1>
  <p>Open the app on your phone. If you came from it, you can also close this page and switch back.</p>
  <a href="${escapeHtml(deepLink)}">Open Tuppence</a>
</main>
</html>`;
}

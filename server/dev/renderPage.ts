import escapeHtml from 'escape-html';

const STYLES = `
:root { color-scheme: light dark;
  --background: light-dark(#FAFAFB, #0B0B0D); --surface: light-dark(#FFFFFF, #161619);
  --text: light-dark(#0B0B0D, #FAFAFB); --text-muted: light-dark(#5B5B66, #A6A6B0);
  --border: light-dark(#E4E4E9, #28282E); --input-border: light-dark(#8C8C98, #6A6A76);
  --accent: light-dark(#6D35E0, #B09AFC); --text-on-accent: light-dark(#FFFFFF, #130B2E);
  --warning: light-dark(#845600, #F7CF72); --warning-tint: light-dark(#FFF4D9, #2B2312); }
* { box-sizing: border-box; margin: 0; }
body { background: var(--background); color: var(--text); font: 500 15px/22px Manrope, system-ui, sans-serif; }
main { display: grid; grid-template-columns: minmax(0, 1fr); gap: 16px; max-width: 480px; margin: auto; padding: 40px 20px; }
h1 { font-size: 28px; line-height: 34px; letter-spacing: -0.8px; }
.overline { color: var(--text-muted); font: 500 11px/16px 'JetBrains Mono', monospace; letter-spacing: 0.9px; text-transform: uppercase; }
.amount { font-size: 44px; line-height: 52px; font-weight: 700; letter-spacing: -1.4px; }
.muted { color: var(--text-muted); font-size: 13px; line-height: 18px; }
.panel { display: block; padding: 16px; background: var(--surface); border: 1px solid var(--border); border-radius: 12px; color: inherit; text-decoration: none; overflow-wrap: anywhere; }
.notice { padding: 12px 16px; background: var(--warning-tint); color: var(--warning); border-radius: 12px; }
form { display: grid; gap: 12px; }
button { min-height: 52px; border: 0; border-radius: 12px; background: var(--accent); color: var(--text-on-accent); font: inherit; font-weight: 700; cursor: pointer; }
button.secondary { background: none; border: 1px solid var(--input-border); color: var(--text); }
button:active, a.panel:active { opacity: 0.8; }
`;

interface PageContent {
  overline: string;
  title: string;
  bodyHtml: string;
}

/** The layout of the stand-ins' pages. The caller escapes `bodyHtml`. */
export function renderPage({ overline, title, bodyHtml }: PageContent): string {
  return `<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width,initial-scale=1">
<link rel="icon" href="data:,">
<title>${escapeHtml(title)}</title>
<style>${STYLES}</style>
</head>
<body><main>
<header><p class="overline">${escapeHtml(overline)}</p><h1>${escapeHtml(title)}</h1></header>
${bodyHtml}
</main></body>
</html>`;
}

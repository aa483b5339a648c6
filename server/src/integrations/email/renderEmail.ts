import escapeHtml from 'escape-html';
import type { EmailMessage } from './Mailer.ts';

const TAGLINE = 'Tuppence. Your two cents, paid in dollars.';
const SANS_FONTS = "Manrope,-apple-system,'Segoe UI',Roboto,Helvetica,Arial,sans-serif";
const MONO_FONTS = "'JetBrains Mono',Menlo,Consolas,monospace";
const BODY_TEXT_STYLE = 'font-size:15px;line-height:23px;color:#0B0B0D';

export function renderEmail(message: EmailMessage): { html: string; text: string } {
  return { html: renderHtml(message), text: renderText(message) };
}

function renderText({ heading, paragraphs, signInCode, quote, action }: EmailMessage): string {
  const blocks = [
    heading,
    ...paragraphs,
    signInCode,
    quote?.replace(/^/gm, '> '),
    action && `${action.label}: ${action.url}`,
    `-- \n${TAGLINE}`,
  ];
  return `${blocks.filter(Boolean).join('\n\n')}\n`;
}

// Mail clients drop style sheets and SVG, and block remote images: hence tables, inline styles and a
// logo made of two boxes.
function renderHtml({ subject, heading, paragraphs, signInCode, quote, action }: EmailMessage): string {
  return `<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width,initial-scale=1">
<title>${escapeHtml(subject)}</title>
</head>
<body style="margin:0;background:#FAFAFB">
<table role="presentation" width="100%" cellpadding="0" cellspacing="0"><tr><td align="center" style="padding:32px 16px">
<table role="presentation" width="100%" cellpadding="0" cellspacing="0" style="max-width:520px;font-family:${SANS_FONTS};word-break:break-word">
<tr><td style="padding:0 4px 20px">${renderLogo()}</td></tr>
<tr><td style="padding:28px 24px;background:#FFFFFF;border:1px solid #E4E4E9;border-radius:16px">
<h1 style="margin:0;font-size:23px;line-height:29px;letter-spacing:-0.5px;color:#0B0B0D">${escapeHtml(heading)}</h1>
${paragraphs.map(renderParagraph).join('\n')}
${signInCode ? renderSignInCode(signInCode) : ''}
${quote ? renderQuote(quote) : ''}
${action ? renderAction(action) : ''}
</td></tr>
<tr><td style="padding:20px 4px 0;font-size:13px;line-height:18px;color:#5B5B66">${TAGLINE}</td></tr>
</table>
</td></tr></table>
</body>
</html>
`;
}

function renderLogo(): string {
  return `<table role="presentation" cellpadding="0" cellspacing="0"><tr>
<td valign="top"><div style="width:24px;height:24px;background:#9B7BFA;border-radius:12px 12px 12px 2px"></div></td>
<td style="padding-top:8px"><div aria-hidden="true" style="width:24px;line-height:24px;background:#8FEBB4;border-radius:12px 12px 2px 12px;text-align:center;font-size:16px;font-weight:700;color:#0B0B0D">&cent;</div></td>
<td style="padding-left:10px;font-size:20px;font-weight:700;letter-spacing:-0.4px;color:#0B0B0D">Tuppence</td>
</tr></table>`;
}

function renderParagraph(text: string): string {
  return `<p style="margin:14px 0 0;${BODY_TEXT_STYLE}">${escapeMultilineText(text)}</p>`;
}

function renderSignInCode(code: string): string {
  return `<p style="margin:20px 0 0;padding:20px 0;background:#F3EEFF;border:1px solid #D6C7FB;border-radius:12px;text-align:center;font-family:${MONO_FONTS};font-size:32px;line-height:40px;font-weight:700;letter-spacing:8px;color:#6D35E0">${escapeHtml(code)}</p>`;
}

function renderQuote(text: string): string {
  return `<blockquote style="margin:20px 0 0;padding:14px 16px;background:#EFEFF2;border-radius:12px;${BODY_TEXT_STYLE}">${escapeMultilineText(text)}</blockquote>`;
}

function renderAction({ label, url }: { label: string; url: string }): string {
  return `<a href="${escapeHtml(url)}" style="display:block;margin-top:24px;padding:15px 20px;background:#6D35E0;border-radius:12px;text-align:center;font-size:16px;line-height:22px;font-weight:700;color:#FFFFFF;text-decoration:none">${escapeHtml(label)}</a>`;
}

function escapeMultilineText(text: string): string {
  return escapeHtml(text).replace(/\r?\n/g, '<br>');
}

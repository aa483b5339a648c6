import { i18n } from '@/i18n/i18n';

/** "Canada, France or Spain". Hermes has no Intl.ListFormat. */
export function formatList(items: readonly string[], conjunction: 'and' | 'or'): string {
  if (items.length < 2) return items.join('');
  return i18n.t(`ui:format.${conjunction}`, {
    head: items.slice(0, -1).join(', '),
    last: items.slice(-1).join(''),
  });
}

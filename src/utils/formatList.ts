import { t } from 'i18next';

/** "Canada, France or Spain". Hermes has no Intl.ListFormat. */
export function formatList(items: readonly string[], conjunction: 'and' | 'or'): string {
  if (items.length < 2) return items.join('');
  return t(`ui:format.${conjunction}`, {
    head: items.slice(0, -1).join(', '),
    last: items.slice(-1).join(''),
  });
}

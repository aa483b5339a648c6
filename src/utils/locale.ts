import { getLocales } from 'expo-localization';

/** The app's text is English, and dates and amounts are written to match it. */
export const DISPLAY_LOCALE = 'en-US';

export type DecimalSeparator = '.' | ',';

/** The separator on the phone's number pad, which follows its region. */
export function getDecimalSeparator(): DecimalSeparator {
  return getLocales()[0].decimalSeparator === ',' ? ',' : '.';
}

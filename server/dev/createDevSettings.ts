import { parseSettings, settingsSchema, type Settings } from '../src/core/settings.ts';

export const DEV_PAYMENT_SERVICE_KEY = 'development-payment-service-key';
export const DEV_WEBHOOK_SECRET = Buffer.from('development-payment-webhook-secret').toString('base64');

/** The settings that do not depend on an address. */
export const DEV_VARIABLES = {
  MAIL_FROM: 'Tuppence <hello@tuppence.test>',
  SUPPORT_EMAIL: 'support@tuppence.test',
  SIGN_IN_CODE_SECRET: 'development-sign-in-code-secret-value',
  PAYMENT_SERVICE_KEY: DEV_PAYMENT_SERVICE_KEY,
  PAYMENT_WEBHOOK_SECRET: DEV_WEBHOOK_SECRET,
  LOG_LEVEL: 'warn',
  // A bundler or a debugger on the same computer would trigger load shedding.
  MAX_EVENT_LOOP_DELAY_MS: '0',
};

export function createDevSettings(variables: Record<string, string | undefined>): Settings {
  return parseSettings(settingsSchema, { ...DEV_VARIABLES, ...variables });
}

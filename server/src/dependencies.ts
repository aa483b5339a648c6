import type { AppDependencies } from './app.ts';
import { systemClock } from './core/clock.ts';
import { connectDatabase } from './core/database.ts';
import type { Logger } from './core/logger.ts';
import type { Settings } from './core/settings.ts';
import { SmtpMailer } from './integrations/email/SmtpMailer.ts';
import { HttpPaymentGateway } from './integrations/payments/HttpPaymentGateway.ts';
import { ExpoPushSender } from './integrations/push/ExpoPushSender.ts';
import type { JobContext } from './jobs/tasks.ts';
import { generateRandomCode } from './services/signIn.ts';

export type Dependencies = AppDependencies & JobContext & { mailer: SmtpMailer };

/** Builds the real integrations. None connects before its first use. */
export function createDependencies(settings: Settings, logger: Logger): Dependencies {
  const accessToken = settings.EXPO_ACCESS_TOKEN;
  return {
    database: connectDatabase(settings.DATABASE_URL, logger),
    clock: systemClock,
    paymentGateway: new HttpPaymentGateway({
      baseUrl: settings.PAYMENT_SERVICE_URL,
      apiKey: settings.PAYMENT_SERVICE_KEY,
    }),
    mailer: new SmtpMailer({ smtpUrl: settings.SMTP_URL, from: settings.MAIL_FROM }),
    pushSender: accessToken ? new ExpoPushSender({ accessToken }) : null,
    publicUrl: settings.PUBLIC_URL,
    supportEmail: settings.SUPPORT_EMAIL,
    signInCodeSecret: settings.SIGN_IN_CODE_SECRET,
    generateSignInCode: generateRandomCode,
  };
}

import type { Clock } from '../core/clock.ts';
import type { Database } from '../core/database.ts';
import type { Mailer } from '../integrations/email/Mailer.ts';
import type { PaymentGateway } from '../integrations/payments/PaymentGateway.ts';
import type { PushSender } from '../integrations/push/PushSender.ts';

export interface ServiceContext {
  database: Database;
  clock: Clock;
}

export interface LinkContext extends ServiceContext {
  publicUrl: string;
}

export interface PaymentContext extends LinkContext {
  paymentGateway: PaymentGateway;
}

export interface SignInContext extends ServiceContext {
  mailer: Mailer;
  signInCodeSecret: string;
  generateSignInCode: (email: string) => string;
}

export interface DeliveryContext extends LinkContext {
  mailer: Mailer;
  /** Null turns push delivery off. */
  pushSender: PushSender | null;
  supportEmail: string;
}

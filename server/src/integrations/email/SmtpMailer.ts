import { createTransport, type Transporter } from 'nodemailer';
import { z } from 'zod';
import type { EmailMessage, Mailer } from './Mailer.ts';
import { renderEmail } from './renderEmail.ts';

// A sign-in request waits for its email, and the app gives up after 15 seconds.
const CONNECTION_TIMEOUT_MS = 5000;
const SOCKET_TIMEOUT_MS = 10_000;

const smtpErrorSchema = z.object({ code: z.string(), responseCode: z.number().optional() });

export class SmtpMailer implements Mailer {
  private readonly transporter: Transporter;

  constructor({ smtpUrl, from }: { smtpUrl: string; from: string }) {
    this.transporter = createTransport(
      {
        url: smtpUrl,
        pool: true,
        dnsTimeout: CONNECTION_TIMEOUT_MS,
        connectionTimeout: CONNECTION_TIMEOUT_MS,
        greetingTimeout: CONNECTION_TIMEOUT_MS,
        socketTimeout: SOCKET_TIMEOUT_MS,
      },
      { from },
    );
  }

  async sendEmail(message: EmailMessage): Promise<void> {
    try {
      await this.transporter.sendMail({
        // A string would be parsed as a list of addresses.
        to: { name: '', address: message.to },
        subject: message.subject,
        ...renderEmail(message),
      });
    } catch (error) {
      throw createDeliveryError(error);
    }
  }

  close(): void {
    this.transporter.close();
  }
}

/** Keeps the codes only: an SMTP server's reply often quotes the recipient's address. */
function createDeliveryError(error: unknown): Error {
  const details = smtpErrorSchema.safeParse(error).data;
  return new Error(
    `Email delivery failed: code=${details?.code ?? 'unknown'}, responseCode=${details?.responseCode ?? 'none'}`,
  );
}

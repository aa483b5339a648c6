/** Every string is plain text; the template escapes it. */
export interface EmailMessage {
  to: string;
  subject: string;
  heading: string;
  paragraphs: string[];
  signInCode?: string;
  /** Text that a user wrote, such as a rejection reason. */
  quote?: string;
  action?: { label: string; url: string };
}

export interface Mailer {
  /** Rejects with an error whose message holds no address, because errors are logged. */
  sendEmail(message: EmailMessage): Promise<void>;
}

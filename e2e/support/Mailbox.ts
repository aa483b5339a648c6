import { expect } from '@playwright/test';
import axios from 'axios';

import type { ReceivedEmail } from '../../server/dev/mailbox/ReceivedEmail';

export class Mailbox {
  constructor(private readonly url: string) {}

  /** Newest first. */
  async listEmails(to: string): Promise<ReceivedEmail[]> {
    return (await axios.get<ReceivedEmail[]>(`${this.url}/emails`, { params: { to } })).data;
  }

  /** Returns the newest email to `to` whose subject matches. */
  async waitForEmail(to: string, subject: RegExp): Promise<ReceivedEmail> {
    const findEmail = async (): Promise<ReceivedEmail | undefined> =>
      (await this.listEmails(to)).find((email) => subject.test(email.subject));

    await expect.poll(findEmail, `email to ${to} with subject ${String(subject)}`).toBeDefined();
    return (await findEmail()) as ReceivedEmail;
  }

  async waitForSignInCode(to: string): Promise<string> {
    const { text } = await this.waitForEmail(to, /code/i);
    const code = /^\d{6}$/m.exec(text)?.[0];
    if (!code) throw new Error(`No sign-in code in the email: to=${to}`);
    return code;
  }
}

/** What main.ts sends to its parent process once it is listening. */
export interface DevServerInfo {
  apiUrl: string;
  mailboxUrl: string;
  paymentServiceUrl: string;
  testLogins: Record<'participant' | 'provider' | 'both', string>;
  testLoginCode: string;
}

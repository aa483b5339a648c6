export interface ReceivedEmail {
  id: string;
  to: string[];
  subject: string;
  text: string;
  html: string;
  receivedAt: string;
}

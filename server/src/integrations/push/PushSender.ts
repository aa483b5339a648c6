export interface PushMessage {
  token: string;
  title: string;
  body: string;
  data: Record<string, string | null>;
}

export interface PushTicket {
  ticketId: string;
  token: string;
}

export interface PushResult {
  tickets: PushTicket[];
  unregisteredTokens: string[];
}

export interface PushSender {
  sendMessages(messages: PushMessage[]): Promise<PushResult>;
  /** Reads the receipts of `tickets` and returns the tokens whose device is no longer registered. */
  findUnregisteredTokens(tickets: PushTicket[]): Promise<string[]>;
}

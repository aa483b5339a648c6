export class FakePushSender {
  constructor() {
    this.reset();
  }

  reset() {
    this.messages = [];
    /** Tokens that a receipt reports as no longer registered. */
    this.unregisteredTokens = [];
  }

  async sendMessages(messages) {
    this.messages.push(...messages);
    return {
      tickets: messages.map(({ token }) => ({ ticketId: `ticket-${token}`, token })),
      unregisteredTokens: [],
    };
  }

  async findUnregisteredTokens(tickets) {
    return tickets.map(({ token }) => token).filter((token) => this.unregisteredTokens.includes(token));
  }
}

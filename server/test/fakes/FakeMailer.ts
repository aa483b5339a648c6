export class FakeMailer {
  constructor() {
    this.reset();
  }

  reset() {
    this.messages = [];
    this.isDown = false;
  }

  async sendEmail(message) {
    if (this.isDown) throw new Error('The fake SMTP server is down');
    this.messages.push(message);
  }

  getMessagesTo(email) {
    return this.messages.filter(({ to }) => to === email);
  }
}

import { EventEmitter } from 'node:events';

import type { Mailer, MailMessage } from '../src/gateways/mailer';

interface CapturedMessage extends MailMessage {
  code: string | undefined;
  link: string | undefined;
  token: string | undefined;
}

export class FakeMailer extends EventEmitter<{ message: [CapturedMessage] }> implements Mailer {
  private readonly lastMessageByAddress = new Map<string, CapturedMessage>();

  send(message: MailMessage): Promise<void> {
    const capturedMessage = {
      ...message,
      code: /^\d{6}$/m.exec(message.text)?.[0],
      link: /^http\S+$/m.exec(message.text)?.[0],
      token: /token=(\w+)/.exec(message.text)?.[1],
    };
    this.lastMessageByAddress.set(message.to, capturedMessage);
    this.emit('message', capturedMessage);
    return Promise.resolve();
  }

  getLastMessage(email: string): CapturedMessage | undefined {
    return this.lastMessageByAddress.get(email.trim().toLowerCase());
  }
}

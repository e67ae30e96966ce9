export interface MailMessage {
  to: string;
  subject: string;
  text: string;
  html: string;
}

export interface Mailer {
  /** Resolves when the mail server has accepted `message`. */
  send(message: MailMessage): Promise<void>;
}

export interface MailMessage {
  recipient: string;
  subject: string;
  body: string;
  attachmentUris: string[];
}

/** `unknown` means that the composer closed and the platform does not report whether the message was sent. */
export type MailResult = 'sent' | 'notSent' | 'unknown';

export interface MailComposer {
  isAvailable(): Promise<boolean>;
  composeMessage(message: MailMessage): Promise<MailResult>;
}

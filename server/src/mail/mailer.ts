import { createTransport } from "nodemailer";

export interface Mail {
  to: string;
  replyTo?: string;
  subject: string;
  text: string;
  html: string;
  headers?: Record<string, string>;
  attachments: { filename: string; content: Buffer }[];
}

export interface Mailer {
  /** Rejects when the mail was not accepted. An SMTP refusal carries its `responseCode`. */
  send(mail: Mail): Promise<void>;
  close(): void;
}

/** nodemailer's own timeouts run to 10 minutes, which would block the outbox for as long. */
const DEFAULT_TIMEOUT_MS = 15_000;

export function createSmtpMailer(
  smtpUrl: string,
  from: string,
  timeoutMs = DEFAULT_TIMEOUT_MS,
): Mailer {
  const transport = createTransport({
    url: smtpUrl,
    pool: true,
    maxRequeues: 0,
    connectionTimeout: timeoutMs,
    greetingTimeout: timeoutMs,
    socketTimeout: timeoutMs,
  });
  return {
    // Each mail has one recipient, so a refused recipient rejects instead of resolving partially.
    async send(mail) {
      await transport.sendMail({
        ...mail,
        from,
        to: { name: "", address: mail.to },
      });
    },
    close: () => transport.close(),
  };
}

import { once } from "node:events";
import type { AddressInfo } from "node:net";
import { simpleParser } from "mailparser";
import { SMTPServer } from "smtp-server";

export interface ReceivedMail {
  to: string;
  replyTo?: string;
  subject: string;
  text: string;
  html: string;
  attachments: { filename?: string; content: Buffer }[];
}

export interface SmtpInbox {
  url: string;
  /** Newest first; every mail when `to` is omitted. */
  listMail(to?: string): ReceivedMail[];
  /** Refuses every recipient with `responseCode`, or accepts them again when it is null. */
  setRefusal(responseCode: number | null): void;
  close(): Promise<void>;
}

/** Starts a real SMTP listener on loopback, on a port that the operating system chooses. */
export async function startSmtpInbox(): Promise<SmtpInbox> {
  const receivedMail: ReceivedMail[] = [];
  let refusalCode: number | null = null;

  const smtpServer = new SMTPServer({
    disabledCommands: ["AUTH", "STARTTLS"],
    disableReverseLookup: true,
    closeTimeout: 1,
    greetingDelay: 0,
    onRcptTo(_address, _session, callback) {
      if (refusalCode === null) return callback();
      callback(
        Object.assign(new Error("Recipient refused"), {
          responseCode: refusalCode,
        }),
      );
    },
    onData(stream, session, callback) {
      simpleParser(stream).then((mail) => {
        receivedMail.unshift({
          to: session.envelope.rcptTo[0]?.address ?? "",
          replyTo: mail.replyTo?.text,
          subject: mail.subject ?? "",
          text: mail.text ?? "",
          html: mail.html || "",
          attachments: mail.attachments,
        });
        callback();
      }, callback);
    },
  });
  // A client that resets its connection is reported here, and an unhandled event ends the process.
  smtpServer.on("error", (error) =>
    console.warn(`SMTP inbox: ${error.message}`),
  );
  const listener = smtpServer.listen(0, "127.0.0.1");
  await once(listener, "listening");

  return {
    url: `smtp://127.0.0.1:${(listener.address() as AddressInfo).port}`,
    listMail: (to) =>
      receivedMail.filter((mail) => !to || mail.to === to.trim().toLowerCase()),
    setRefusal(responseCode) {
      refusalCode = responseCode;
    },
    close: () => new Promise((resolve) => smtpServer.close(resolve)),
  };
}

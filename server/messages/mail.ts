import { createTransport } from "nodemailer";

export interface Mailer {
  send(message: { to: string; subject: string; text: string }): Promise<void>;
}

/** Short enough for the app, which waits 20 s, to hear of a failure. */
const STEP_TIME_OUT_MS = 6000;
const LOOPBACK = ["localhost", "127.0.0.1", "[::1]"];

export function createSmtpMailer(url: string, from: string): Mailer {
  const transport = createTransport({
    url,
    // Codes and the SMTP password never cross a network unencrypted.
    requireTLS: !LOOPBACK.includes(new URL(url).hostname),
    connectionTimeout: STEP_TIME_OUT_MS,
    greetingTimeout: STEP_TIME_OUT_MS,
    socketTimeout: STEP_TIME_OUT_MS,
  });
  return {
    async send(message) {
      await transport.sendMail({
        ...message,
        from: { name: "择木", address: from },
      });
    },
  };
}

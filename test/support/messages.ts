import { once } from "node:events";
import { buffer, json } from "node:stream/consumers";

import PostalMime from "postal-mime";
import { SMTPServer } from "smtp-server";

import { serveOnLoopback } from "./loopback";

function createInbox() {
  const messages = [];
  return {
    messages,
    /** Set to make the server turn messages down. */
    isRefusing: false,
    lastCode: (address) =>
      messages
        .findLast(({ to }) => to.replace("+86", "") === address)
        ?.text.match(/\d{6}/)[0],
  };
}

/** A real SMTP server on loopback that keeps what it receives. */
export async function startMailbox() {
  const inbox = createInbox();
  const smtp = new SMTPServer({
    disabledCommands: ["AUTH", "STARTTLS"],
    disableReverseLookup: true,
    async onData(stream, { envelope }, done) {
      const { subject, text } = await PostalMime.parse(await buffer(stream));
      if (inbox.isRefusing)
        return done(new Error(`No mailbox ${envelope.rcptTo[0].address}`));
      inbox.messages.push(
        ...envelope.rcptTo.map(({ address }) => ({
          to: address,
          subject,
          text,
        })),
      );
      done();
    },
  });
  await once(smtp.listen(0, "127.0.0.1"), "listening");
  return Object.assign(inbox, {
    url: `smtp://127.0.0.1:${smtp.server.address().port}`,
    stop: () => new Promise((resolve) => smtp.close(resolve)),
  });
}

/** An SMS gateway on loopback that keeps what it receives. */
export async function startSmsGateway() {
  const inbox = createInbox();
  const token = "gateway-token";
  const server = await serveOnLoopback(async (request, response) => {
    const message = await json(request);
    const isAccepted =
      !inbox.isRefusing && request.headers.authorization === `Bearer ${token}`;
    if (isAccepted) inbox.messages.push(message);
    response.writeHead(isAccepted ? 202 : 403).end();
  });
  return Object.assign(inbox, server, { token });
}

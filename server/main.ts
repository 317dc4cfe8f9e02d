import closeWithGrace from "close-with-grace";

import { createModel } from "./ai/model";
import { exitWith } from "./exit";
import { createSmtpMailer } from "./messages/mail";
import { createSmsGateway } from "./messages/sms";
import { storesFromSettings } from "./purchases/stores";
import { readReleaseSettings } from "./settings";
import { startServer } from "./start";

async function main() {
  const settings = readReleaseSettings(process.env);
  const server = await startServer({
    settings,
    mail: createSmtpMailer(settings.SMTP_URL, settings.MAIL_FROM),
    sms: createSmsGateway(settings.SMS_GATEWAY_URL, settings.SMS_GATEWAY_TOKEN),
    model: createModel(settings),
    stores: storesFromSettings(process.env),
  });

  closeWithGrace({ delay: 25_000 }, async ({ err }) => {
    if (err) server.app.log.error({ err }, "uncaught error");
    await server.stop();
  });
}

main().catch(exitWith);

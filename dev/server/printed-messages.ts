import type { Mailer } from "@/server/messages/mail";
import type { SmsSender } from "@/server/messages/sms";

export const printedMail: Mailer = {
  send: async ({ to, text }) => console.log(`Mail to ${to}: ${text}`),
};

export const printedSms: SmsSender = {
  send: async ({ to, text }) => console.log(`SMS to ${to}: ${text}`),
};

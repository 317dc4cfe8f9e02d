import { randomInt } from "node:crypto";

import type { FastifyRequest } from "fastify";

import {
  type Address,
  CODE_LENGTH,
  CODE_MINUTES,
  RESEND_SECONDS,
} from "@/lib/circle/address";
import type { ServerContext } from "@/server/context";
import { DAY, HOUR, MINUTE, NOW, secondsFromNow } from "@/server/database/time";
import { keyedHash } from "@/server/keyed-hash";
import { callerOf } from "@/server/limits/caller";
import { EVERYBODY, type Limit } from "@/server/limits/counters";
import { Refusal } from "@/server/refusal";

const GUESSES_PER_CODE = 5;
const RESEND_WAIT: Limit = {
  name: "resend",
  max: 1,
  windowSeconds: RESEND_SECONDS,
};
const SENDS_PER_ADDRESS: Limit = {
  name: "sends-to",
  max: 10,
  windowSeconds: DAY,
};
const SENDS_PER_CALLER: Limit = {
  name: "sends-by",
  max: 30,
  windowSeconds: HOUR,
};
const GUESSES_PER_ADDRESS: Limit = {
  name: "guesses-at",
  max: 15,
  windowSeconds: HOUR,
};
const GUESSES_PER_CALLER: Limit = {
  name: "guesses-by",
  max: 60,
  windowSeconds: HOUR,
};

const PURPOSES = { signIn: "登录", verifyMobile: "验证手机号" };

/** One-time codes that prove an address. A code serves only the purpose that its message names. */
export function createCodes(
  { db, counters, settings, mail, sms }: ServerContext,
  purpose: keyof typeof PURPOSES,
) {
  const hash = (...parts: string[]) =>
    keyedHash(settings.SERVER_SECRET, "code", purpose, ...parts);

  const smsBudget: Limit = {
    name: "sms",
    max: settings.SMS_PER_DAY,
    windowSeconds: DAY,
  };

  function deliver({ kind, value }: Address, code: string): Promise<void> {
    const text = `【择木】验证码 ${code}，用于${PURPOSES[purpose]}，${CODE_MINUTES} 分钟内有效。请勿告诉任何人。`;
    return kind === "email"
      ? mail.send({ to: value, subject: "择木验证码", text })
      : sms.send({ to: `+86${value}`, text, code });
  }

  return {
    /** Never looks at accounts, so neither its reply nor its timing tells whether the address has one. */
    async send(request: FastifyRequest, address: Address): Promise<void> {
      await counters.enforce(SENDS_PER_CALLER, callerOf(request));
      await counters.enforce(RESEND_WAIT, address.value);
      await counters.enforce(SENDS_PER_ADDRESS, address.value);
      if (address.kind === "mobile")
        await counters.enforce(smsBudget, EVERYBODY);

      const code = String(randomInt(10 ** CODE_LENGTH)).padStart(
        CODE_LENGTH,
        "0",
      );
      try {
        await deliver(address, code);
      } catch (err) {
        request.log.error({ err }, `could not send a code by ${address.kind}`);
        await counters.giveBack(RESEND_WAIT, address.value);
        await counters.giveBack(SENDS_PER_ADDRESS, address.value);
        // A gateway that timed out may have sent the text, and will bill for it.
        const isTimeOut = err instanceof Error && err.name === "TimeoutError";
        if (address.kind === "mobile" && !isTimeOut)
          await counters.giveBack(smsBudget, EVERYBODY);
        throw new Refusal("unavailable", "The code could not be sent.");
      }

      // Stored only now, so that a failed send leaves the earlier code working.
      const row = {
        key: hash(address.value),
        code_hash: hash(address.value, code),
        guesses_left: GUESSES_PER_CODE,
        expires_at: secondsFromNow(CODE_MINUTES * MINUTE),
      };
      await db
        .insertInto("codes")
        .values(row)
        .onConflict((conflict) => conflict.column("key").doUpdateSet(row))
        .execute();
    },

    /** Uses the code up, or turns the call down. */
    async redeem(
      request: FastifyRequest,
      address: Address,
      code: string,
    ): Promise<void> {
      await counters.enforce(GUESSES_PER_CALLER, callerOf(request));
      await counters.enforce(GUESSES_PER_ADDRESS, address.value);
      const wrongCode = () =>
        new Refusal("wrongCode", "The code is wrong or has expired.");

      // The guess is paid for before it is compared, so simultaneous guesses gain nothing.
      const { key } = await db
        .updateTable("codes")
        .set((eb) => ({ guesses_left: eb("guesses_left", "-", 1) }))
        .where("key", "=", hash(address.value))
        .where("guesses_left", ">", 0)
        .where("expires_at", ">", NOW)
        .returning("key")
        .executeTakeFirstOrThrow(wrongCode);
      await db
        .deleteFrom("codes")
        .where("key", "=", key)
        .where("code_hash", "=", hash(address.value, code))
        .returning("key")
        .executeTakeFirstOrThrow(wrongCode);
    },
  };
}

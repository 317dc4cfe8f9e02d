import { z } from "zod";

import { readAddress, readCode, readMobile } from "@/lib/circle/address";
import { MAX_NICKNAME } from "@/lib/circle/text";

import type { Endpoint } from "./endpoint";
import { readBy, typedLine } from "./typed-text";

const memberSchema = z.object({ id: z.string(), nickname: z.string() });
export type Member = z.infer<typeof memberSchema>;

/** No reply carries an address or a number, not even to its owner. */
const accountSchema = memberSchema.extend({
  hasMobile: z.boolean(),
  /** False until a mobile number is verified, unless the operator asks for none. */
  mayPost: z.boolean(),
});
export type Account = z.infer<typeof accountSchema>;

const sessionSchema = z.object({ token: z.string(), account: accountSchema });
export type Session = z.infer<typeof sessionSchema>;

const address = readBy(
  readAddress,
  "Must be an e-mail address or a mainland mobile number",
);
const mobile = readBy(readMobile, "Must be a mainland mobile number");
const code = readBy(readCode, "Must be six digits");
const memberParams = z.object({ id: z.uuid() });

export const sendSignInCode = {
  method: "POST",
  url: "/auth/codes",
  schema: { body: z.object({ address }) },
} as const satisfies Endpoint;

export const createSession = {
  method: "POST",
  url: "/auth/session",
  schema: {
    body: z.object({ address, code }),
    response: { 200: sessionSchema },
  },
} as const satisfies Endpoint;

export const deleteSession = {
  method: "DELETE",
  url: "/auth/session",
  schema: {},
} as const satisfies Endpoint;

export const getAccount = {
  method: "GET",
  url: "/account",
  schema: { response: { 200: accountSchema } },
} as const satisfies Endpoint;

export const renameAccount = {
  method: "PATCH",
  url: "/account",
  schema: {
    body: z.object({ nickname: typedLine(MAX_NICKNAME) }),
    response: { 200: accountSchema },
  },
} as const satisfies Endpoint;

export const deleteAccount = {
  method: "DELETE",
  url: "/account",
  schema: {},
} as const satisfies Endpoint;

export const sendMobileCode = {
  method: "POST",
  url: "/account/mobile/codes",
  schema: { body: z.object({ mobile }) },
} as const satisfies Endpoint;

export const verifyMobile = {
  method: "PUT",
  url: "/account/mobile",
  schema: {
    body: z.object({ mobile, code }),
    response: { 200: accountSchema },
  },
} as const satisfies Endpoint;

export const listBlocks = {
  method: "GET",
  url: "/account/blocks",
  schema: { response: { 200: z.object({ members: z.array(memberSchema) }) } },
} as const satisfies Endpoint;

export const blockMember = {
  method: "PUT",
  url: "/account/blocks/:id",
  schema: { params: memberParams },
} as const satisfies Endpoint;

export const unblockMember = {
  ...blockMember,
  method: "DELETE",
} as const satisfies Endpoint;

export interface SignInApi {
  sendCode(address: string): Promise<void>;
  /** Makes the account if the address has none. */
  withCode(address: string, code: string): Promise<Session>;
}

export interface AccountApi {
  get(): Promise<Account>;
  rename(nickname: string): Promise<Account>;
  sendMobileCode(mobile: string): Promise<void>;
  verifyMobile(mobile: string, code: string): Promise<Account>;
  blocked(): Promise<Member[]>;
  block(memberId: string): Promise<void>;
  unblock(memberId: string): Promise<void>;
  signOut(): Promise<void>;
  /** Deletes the account with its posts, replies and reports. */
  remove(): Promise<void>;
}

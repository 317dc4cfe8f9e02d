import * as accounts from "@/api/contract/accounts";

import type { Http } from "./http";

export function createSignInApi({ call }: Http): accounts.SignInApi {
  return {
    sendCode: (address) => call(accounts.sendSignInCode, { body: { address } }),
    withCode: (address, code) =>
      call(accounts.createSession, { body: { address, code } }),
  };
}

export function createAccountApi(
  { call }: Http,
  token: string,
): accounts.AccountApi {
  return {
    get: () => call(accounts.getAccount, { token }),
    rename: (nickname) =>
      call(accounts.renameAccount, { token, body: { nickname } }),
    sendMobileCode: (mobile) =>
      call(accounts.sendMobileCode, { token, body: { mobile } }),
    verifyMobile: (mobile, code) =>
      call(accounts.verifyMobile, { token, body: { mobile, code } }),
    blocked: async () => (await call(accounts.listBlocks, { token })).members,
    block: (id) => call(accounts.blockMember, { token, params: { id } }),
    unblock: (id) => call(accounts.unblockMember, { token, params: { id } }),
    signOut: () => call(accounts.deleteSession, { token }),
    remove: () => call(accounts.deleteAccount, { token }),
  };
}

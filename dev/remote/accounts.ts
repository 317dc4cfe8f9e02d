import random from "lodash/random";
import uniqueId from "lodash/uniqueId";

import type { Account, AccountApi, SignInApi } from "@/api/contract/accounts";
import { RemoteError } from "@/api/remote-error";
import { TEST_LOGIN } from "@/dev/sample-circle";
import { readMobile } from "@/lib/circle/address";

/** Accounts in memory. An account's id is also its token, and codes go to the console. */
export function createStandInAccounts() {
  const byAddress = new Map<string, Account & { blockedIds: Set<string> }>();
  const codes = new Map<string, string>();

  function join(address: string, nickname: string, hasMobile: boolean) {
    const newcomer = {
      id: uniqueId("member-"),
      nickname,
      hasMobile,
      mayPost: hasMobile,
      blockedIds: new Set<string>(),
    };
    const member = byAddress.get(address) ?? newcomer;
    byAddress.set(address, member);
    return member;
  }

  function find(id: string) {
    const member = Array.from(byAddress.values()).find(
      (candidate) => candidate.id === id,
    );
    if (!member) throw new RemoteError("signedOut");
    return member;
  }

  async function sendCode(address: string) {
    codes.set(address, String(random(100_000, 999_999)));
    console.log(`Code for ${address}: ${codes.get(address)}`);
  }

  function redeem(address: string, code: string) {
    if (codes.get(address) !== code) throw new RemoteError("wrongCode");
    codes.delete(address);
  }

  const signIn: SignInApi = {
    sendCode,
    async withCode(address, code) {
      redeem(address, code);
      const member = join(
        address,
        uniqueId("同学"),
        readMobile(address) !== undefined,
      );
      return { token: member.id, account: { ...member } };
    },
  };

  const account = (token: string): AccountApi => ({
    get: async () => ({ ...find(token) }),
    rename: async (nickname) => ({
      ...Object.assign(find(token), { nickname }),
    }),
    sendMobileCode: sendCode,
    async verifyMobile(mobile, code) {
      redeem(mobile, code);
      return {
        ...Object.assign(find(token), { hasMobile: true, mayPost: true }),
      };
    },
    blocked: async () =>
      Array.from(byAddress.values()).filter(({ id }) =>
        find(token).blockedIds.has(id),
      ),
    block: async (id) => void find(token).blockedIds.add(id),
    unblock: async (id) => void find(token).blockedIds.delete(id),
    signOut: async () => undefined,
    remove: async () =>
      byAddress.forEach(
        ({ id }, address) => id === token && byAddress.delete(address),
      ),
  });

  join(TEST_LOGIN.email, TEST_LOGIN.nickname, true);
  return {
    signIn,
    account,
    join,
    find,
    all: () => Array.from(byAddress.values()),
  };
}

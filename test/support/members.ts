import { createHttpApi } from "@/api/client/http-api";

let serial = 0;

export const newMobile = () => String(13_900_000_000 + ++serial);
export const newEmail = () => `member${++serial}@zemu.test`;

/** The HTTP client of a caller: by default one whom the server has not seen, so that no per-caller limit carries over. */
export function newCaller(
  server,
  address = `2001:db8:${(++serial).toString(16)}::1`,
) {
  const forwarded = { "x-forwarded-for": address };
  return createHttpApi({
    baseUrl: server.url,
    fetch: (url, init) =>
      fetch(url, { ...init, headers: { ...init.headers, ...forwarded } }),
  });
}

export const lastCode = (server, address) =>
  server.mailbox.lastCode(address) ?? server.smsGateway.lastCode(address);

/** Signs in as the app does, with the code that reached the mailbox or the SMS gateway. */
export async function signIn(server, address = newMobile()) {
  const api = newCaller(server);
  await api.signIn.sendCode(address);
  const { token, account } = await api.signIn.withCode(
    address,
    lastCode(server, address),
  );
  return {
    id: account.id,
    address,
    token,
    account: api.account(token),
    circle: api.circle(token),
  };
}

/** Ages every row of a table past its end, in place of waiting. */
export const expireAll = (server, table) =>
  server.db
    .updateTable(table)
    .set({ expires_at: new Date(0) })
    .execute();

/** Resolves with the cause for which a call was turned down, or "ok". */
export const outcomeOf = (call) =>
  call.then(
    () => "ok",
    (error) => error.code,
  );

import type { Endpoint, InputOf, ReplyOf } from "@/api/contract/endpoint";
import { errorReplySchema } from "@/api/contract/errors";
import { RemoteError } from "@/api/remote-error";

/** How long a call may go without receiving anything. */
export const TIME_OUT_MS = 20_000;

/** The part of fetch that Node, browsers and expo/fetch share. */
type Fetch = (
  url: string,
  init: {
    method: string;
    headers: Record<string, string>;
    body?: string;
    signal: AbortSignal;
    credentials: "omit";
  },
) => Promise<FetchResponse>;
type FetchResponse = Pick<Response, "ok" | "json"> & {
  body: ReadableStream<Uint8Array> | null;
};

export interface HttpOptions {
  baseUrl: string;
  fetch: Fetch;
}

interface CallOptions {
  /** Sent as a bearer token. Nothing else identifies the caller. */
  token?: string;
  signal?: AbortSignal;
  accept?: string;
}

type UrlValues = Record<string, string | number | undefined>;
type Call = CallOptions & {
  params?: UrlValues;
  query?: UrlValues;
  body?: unknown;
};

export interface Http {
  call<E extends Endpoint>(
    endpoint: E,
    input: InputOf<E> & CallOptions,
  ): Promise<ReplyOf<E>>;
  /** Hands over the body as it arrives. If `onChunk` throws, the call ends. */
  stream<E extends Endpoint>(
    endpoint: E,
    input: InputOf<E> & CallOptions,
    onChunk: (bytes: Uint8Array) => void,
  ): Promise<void>;
}

function pathOf({ url }: Endpoint, { params = {}, query = {} }: Call): string {
  const path = url.replace(/:(\w+)/g, (_, name: string) =>
    encodeURIComponent(String(params[name])),
  );
  const given = Object.entries(query).flatMap(([name, value]) =>
    value === undefined ? [] : [[name, String(value)]],
  );
  return given.length > 0
    ? `${path}?${new URLSearchParams(given).toString()}`
    : path;
}

function headersOf({
  accept = "application/json",
  token,
  body,
}: Call): Record<string, string> {
  return {
    accept,
    ...(token !== undefined && { authorization: `Bearer ${token}` }),
    ...(body !== undefined && { "content-type": "application/json" }),
  };
}

export function createHttp({ baseUrl, fetch }: HttpOptions): Http {
  const root = baseUrl.replace(/\/$/, "");

  async function exchange<Result>(
    endpoint: Endpoint,
    call: Call,
    read: (
      response: FetchResponse,
      restartTimer: () => void,
    ) => Promise<Result>,
  ): Promise<Result> {
    if (call.signal?.aborted) throw new RemoteError("cancelled");

    const controller = new AbortController();
    const abort = () => controller.abort();
    let timer = setTimeout(abort, TIME_OUT_MS);
    const restartTimer = () => {
      clearTimeout(timer);
      timer = setTimeout(abort, TIME_OUT_MS);
    };
    call.signal?.addEventListener("abort", abort);

    try {
      const response = await fetch(root + pathOf(endpoint, call), {
        method: endpoint.method,
        headers: headersOf(call),
        body: call.body === undefined ? undefined : JSON.stringify(call.body),
        signal: controller.signal,
        credentials: "omit",
      });
      if (!response.ok)
        throw RemoteError.from(
          errorReplySchema.parse(await response.json()).error,
        );
      return await read(response, restartTimer);
    } catch (cause) {
      abort();
      if (call.signal?.aborted) throw new RemoteError("cancelled");
      throw cause instanceof RemoteError
        ? cause
        : new RemoteError("needsNetwork", { cause });
    } finally {
      clearTimeout(timer);
      call.signal?.removeEventListener("abort", abort);
    }
  }

  return {
    call: <E extends Endpoint>(endpoint: E, input: CallOptions) =>
      exchange(endpoint, input, async (response) => {
        const schema = endpoint.schema.response?.[200];
        return schema?.parse(await response.json()) as ReplyOf<E>;
      }),

    stream: (endpoint, input: CallOptions, onChunk) =>
      exchange(endpoint, input, async ({ body }, restartTimer) => {
        if (!body) throw new RemoteError("needsNetwork");
        const reader = body.getReader();
        for (
          let part = await reader.read();
          !part.done;
          part = await reader.read()
        ) {
          restartTimer();
          onChunk(part.value);
        }
      }),
  };
}

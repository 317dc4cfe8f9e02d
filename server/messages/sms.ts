export interface SmsSender {
  /** `code` repeats the one in `text`, because Chinese carriers fill an approved template. */
  send(message: { to: string; text: string; code: string }): Promise<void>;
}

const TIME_OUT_MS = 10_000;

export function createSmsGateway(url: string, token: string): SmsSender {
  return {
    async send(message) {
      const response = await fetch(url, {
        method: "POST",
        headers: {
          authorization: `Bearer ${token}`,
          "content-type": "application/json",
        },
        body: JSON.stringify(message),
        redirect: "error",
        signal: AbortSignal.timeout(TIME_OUT_MS),
      });
      await response.body?.cancel();
      if (!response.ok)
        throw Object.assign(new Error("The SMS gateway refused."), {
          code: `SMS_${response.status}`,
        });
    },
  };
}

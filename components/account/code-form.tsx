import type { UseMutationResult } from "@tanstack/react-query";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { CallFailure } from "@/components/circle/call-failure";
import { Button } from "@/components/ui/button";
import { Text } from "@/components/ui/text";
import { TextField } from "@/components/ui/text-field";
import {
  CODE_LENGTH,
  CODE_MINUTES,
  readAddress,
  readCode,
  readMobile,
  RESEND_SECONDS,
} from "@/lib/circle/address";
import { tidy } from "@/lib/input/tidy";

import { useCountdown } from "./use-countdown";

export interface Proof {
  address: string;
  code: string;
}

const PURPOSES = {
  signIn: {
    read: (text: string) => readAddress(text)?.value,
    inputMode: "email",
    autoComplete: "username",
  },
  verify: { read: readMobile, inputMode: "tel", autoComplete: "tel" },
} as const;

interface CodeFormProps {
  purpose: keyof typeof PURPOSES;
  send: UseMutationResult<unknown, Error, string>;
  confirm: UseMutationResult<unknown, Error, Proof>;
}

/** Both fields show from the start, so a code that arrived although its request timed out can still be entered. */
export function CodeForm({ purpose, send, confirm }: CodeFormProps) {
  const { t } = useTranslation();
  const [typedAddress, setTypedAddress] = useState("");
  const [typedCode, setTypedCode] = useState("");
  const [isAddressChecked, setAddressChecked] = useState(false);
  const [secondsLeft, startCountdown] = useCountdown();

  const { read, ...keyboard } = PURPOSES[purpose];
  const address = read(typedAddress);
  const code = readCode(typedCode);
  const isSent = send.isSuccess && send.variables === address;
  const mustWait = isSent && secondsLeft > 0;
  const isCodeMalformed = !code && tidy(typedCode).length >= CODE_LENGTH;

  function sendCode() {
    setAddressChecked(true);
    confirm.reset();
    if (address)
      send.mutate(address, { onSuccess: () => startCountdown(RESEND_SECONDS) });
  }

  function submit() {
    setAddressChecked(true);
    if (send.isError) send.reset();
    if (address && code && !confirm.isPending)
      confirm.mutate({ address, code });
  }

  return (
    <View className="gap-3">
      <TextField
        {...keyboard}
        label={t(`circle.${purpose}.address`)}
        value={typedAddress}
        onChangeText={(text) => {
          setTypedAddress(text);
          setAddressChecked(false);
        }}
        error={
          isAddressChecked && !address
            ? t(`circle.${purpose}.addressFault`)
            : undefined
        }
        autoCapitalize="none"
        autoCorrect={false}
        clearable
      />
      <View className="flex-row items-end gap-2">
        <TextField
          label={t("circle.code.label")}
          value={typedCode}
          onChangeText={setTypedCode}
          onSubmitEditing={submit}
          inputMode="numeric"
          autoComplete="one-time-code"
          className="flex-1"
        />
        <Button
          variant="tinted"
          label={
            mustWait
              ? t("circle.code.resendIn", { seconds: secondsLeft })
              : t("circle.code.send")
          }
          disabled={mustWait}
          busy={send.isPending}
          onPress={sendCode}
          className="mb-px max-w-[55%]"
        />
      </View>
      {isCodeMalformed && (
        <Text role="alert" variant="detail" color="red">
          {t("circle.code.fault", { length: CODE_LENGTH })}
        </Text>
      )}
      {isSent && (
        <Text role="status" variant="detail" color="muted">
          {t("circle.code.sent", { address, minutes: CODE_MINUTES })}
        </Text>
      )}
      <CallFailure error={send.error} onRetry={sendCode} />
      <CallFailure error={confirm.error} onRetry={submit} />
      <Button
        large
        label={t(`circle.${purpose}.submit`)}
        disabled={!code}
        busy={confirm.isPending}
        onPress={submit}
        className="mt-1"
      />
    </View>
  );
}

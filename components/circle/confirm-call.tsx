import type { UseMutationResult } from "@tanstack/react-query";
import type { ComponentProps } from "react";

import { ConfirmSheet } from "@/components/ui/confirm-sheet";

import { CallFailure } from "./call-failure";

type ConfirmCallProps = Omit<
  ComponentProps<typeof ConfirmSheet>,
  "onConfirm" | "busy"
> & {
  call: UseMutationResult<unknown, Error, void>;
};

/** A sheet that makes one call to the server, and stays open with the cause if it fails. */
export function ConfirmCall({
  call,
  onClose,
  children,
  ...sheet
}: ConfirmCallProps) {
  function close() {
    if (call.isError) call.reset();
    onClose();
  }

  function confirm() {
    if (!sheet.disabled) call.mutate();
  }

  return (
    <ConfirmSheet
      {...sheet}
      onClose={close}
      busy={call.isPending}
      onConfirm={confirm}
    >
      {children}
      <CallFailure error={call.error} onRetry={confirm} />
    </ConfirmSheet>
  );
}

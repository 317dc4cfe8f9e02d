import { useState } from "react";
import { useTranslation } from "react-i18next";

import { ConfirmCall } from "@/components/circle/confirm-call";
import { describeTextFault } from "@/components/circle/wording";
import { MenuRow } from "@/components/ui/menu";
import { TextField } from "@/components/ui/text-field";
import { useMemberMutation } from "@/hooks/use-member";
import { findTextFault, MAX_NICKNAME } from "@/lib/circle/text";

export function NicknameRow({ nickname }: { nickname: string }) {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const [typed, setTyped] = useState(nickname);
  const close = () => setOpen(false);
  const rename = useMemberMutation(
    ({ account }) => account.rename(typed),
    close,
  );
  const fault = findTextFault(typed, MAX_NICKNAME);

  return (
    <>
      <MenuRow
        icon="person"
        label={t("circle.account.nickname")}
        value={nickname}
        onPress={() => setOpen(true)}
      />
      <ConfirmCall
        open={open}
        onClose={close}
        title={t("circle.account.rename")}
        confirmLabel={t("common.save")}
        disabled={fault !== undefined}
        call={rename}
      >
        <TextField
          label={t("circle.account.nickname")}
          value={typed}
          onChangeText={setTyped}
          error={describeTextFault(t, fault, MAX_NICKNAME)}
          hint={t("circle.account.nicknameHint")}
          clearable
        />
      </ConfirmCall>
    </>
  );
}

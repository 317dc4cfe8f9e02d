import { router } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { ConfirmSheet } from "@/components/ui/confirm-sheet";
import { MenuGroup, MenuRow } from "@/components/ui/menu";
import { Notice } from "@/components/ui/notice";
import { useEraseAll } from "@/hooks/use-erase-all";
import { logFault } from "@/services/log";
import { showToast } from "@/services/toast";

export function EraseMenu() {
  const { t } = useTranslation();
  const [isAsking, setAsking] = useState(false);
  const { mutateAsync: eraseAll, isPending } = useEraseAll();

  // This screen is gone by the time the deletion ends, which `mutate`'s own callbacks do not survive.
  const erase = () =>
    eraseAll().then(
      () => {
        if (router.canDismiss()) router.dismissAll();
        router.replace("/");
        showToast("success", t("me.erase.done"));
      },
      (error: unknown) => {
        logFault("erase", error);
        showToast("error", t("me.erase.failed"), t("common.saveFailedHint"));
      },
    );

  return (
    <>
      <MenuGroup>
        <MenuRow
          destructive
          icon="trash"
          label={t("me.erase.title")}
          onPress={() => setAsking(true)}
        />
      </MenuGroup>
      <ConfirmSheet
        destructive
        open={isAsking}
        onClose={() => setAsking(false)}
        title={t("me.erase.title")}
        confirmLabel={t("me.erase.confirm")}
        busy={isPending}
        onConfirm={erase}
      >
        <Notice
          kind="warning"
          title={t("me.erase.goes")}
          text={t("me.erase.goesText")}
        />
        <Notice
          kind="note"
          title={t("me.erase.stays")}
          text={t("me.erase.staysText")}
        />
      </ConfirmSheet>
    </>
  );
}

import { useState } from "react";
import { useTranslation } from "react-i18next";

import { Notice } from "@/components/ui/notice";
import { TextLink } from "@/components/ui/section";
import { Sheet, type SheetProps } from "@/components/ui/sheet";
import { useMemberMutation, useNeedsMobile } from "@/hooks/use-member";
import { showToast } from "@/services/toast";

import { CodeForm, type Proof } from "./code-form";

export function VerifyMobileSheet(sheet: Pick<SheetProps, "open" | "onClose">) {
  const { t } = useTranslation();
  const send = useMemberMutation(({ account }, mobile: string) =>
    account.sendMobileCode(mobile),
  );
  const confirm = useMemberMutation(
    ({ account }, { address, code }: Proof) =>
      account.verifyMobile(address, code),
    () => {
      sheet.onClose();
      showToast("success", t("circle.verify.done"));
    },
  );
  return (
    <Sheet {...sheet} title={t("circle.verify.title")}>
      <Notice kind="note" text={t("circle.verify.why")} />
      <CodeForm purpose="verify" send={send} confirm={confirm} />
    </Sheet>
  );
}

/** Offers verification in place to a member who may not post yet. */
export function MobileNotice() {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const isNeeded = useNeedsMobile();
  return (
    <>
      {isNeeded && (
        <Notice text={t("circle.refused.mobileRequired")}>
          <TextLink
            label={t("circle.verify.title")}
            onPress={() => setOpen(true)}
            className="-my-2.5"
          />
        </Notice>
      )}
      <VerifyMobileSheet open={open} onClose={() => setOpen(false)} />
    </>
  );
}

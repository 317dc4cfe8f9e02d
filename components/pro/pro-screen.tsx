import moment from "moment";
import { useTranslation } from "react-i18next";

import { Page } from "@/components/layout/page";
import { Button } from "@/components/ui/button";
import { HeroCard } from "@/components/ui/hero-card";
import { Icon } from "@/components/ui/icon";
import { MenuGroup, MenuRow } from "@/components/ui/menu";
import { Notice } from "@/components/ui/notice";
import { NeedsNetwork } from "@/components/ui/states";
import { Text } from "@/components/ui/text";
import { useBillingCall, useEntitlement } from "@/hooks/use-entitlement";
import { useServices } from "@/hooks/use-services";
import { FREE_REPORTS } from "@/lib/pro/quota";
import { showToast } from "@/services/toast";

export function ProScreen() {
  const { t } = useTranslation();
  const { billing } = useServices();
  const { pro, entitlement } = useEntitlement();
  const store = useBillingCall();
  const expiry = entitlement?.expiresAt
    ? moment(entitlement.expiresAt).format("YYYY-MM-DD")
    : null;

  function restore() {
    store.mutate("restore", {
      onSuccess: (restored) =>
        restored?.pro
          ? showToast("success", t("pro.restored"))
          : showToast("info", t("pro.nothingToRestore")),
    });
  }

  return (
    <Page
      title={t("pro.title")}
      footer={
        billing && (
          <>
            {!pro && (
              <Button
                large
                label={t("pro.buy")}
                busy={store.isPending}
                onPress={() => store.mutate("purchasePro")}
              />
            )}
            <Button
              variant="plain"
              label={t("pro.restore")}
              disabled={store.isPending}
              onPress={restore}
            />
          </>
        )
      }
    >
      <HeroCard className="items-center gap-1 py-8">
        <Icon name="diamond" size={36} color="white" />
        <Text variant="title" color="white" className="mt-2 text-center">
          {t(pro ? "pro.active" : "pro.title")}
        </Text>
        <Text color="white" className="text-center">
          {pro && expiry ? t("pro.until", { date: expiry }) : t("pro.pitch")}
        </Text>
      </HeroCard>
      {!billing && <Notice kind="note" text={t("pro.cannotSell")} />}
      {!pro && expiry !== null && (
        <Notice
          kind="warning"
          text={t("pro.lapsed", { date: expiry, free: FREE_REPORTS })}
        />
      )}
      {store.isError && (
        <NeedsNetwork
          inline
          hint={t("pro.storeUnreachable")}
          onRetry={() => store.mutate(store.variables)}
        />
      )}
      <MenuGroup title={t("pro.adds")}>
        <MenuRow
          icon="sparkles"
          tone="purple"
          label={t("pro.insight")}
          detail={t("pro.insightHint")}
        />
        <MenuRow
          icon="infinite"
          tone="blue"
          label={t("pro.unlimited")}
          detail={t("pro.unlimitedHint", { free: FREE_REPORTS })}
        />
      </MenuGroup>
      <MenuGroup title={t("pro.free")}>
        <MenuRow
          icon="compass"
          tone="green"
          label={t("pro.sameAdvice")}
          detail={t("pro.sameAdviceHint")}
        />
      </MenuGroup>
    </Page>
  );
}

import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { CallFailure } from "@/components/circle/call-failure";
import { ConfirmCall } from "@/components/circle/confirm-call";
import { Page } from "@/components/layout/page";
import { ConfirmSheet } from "@/components/ui/confirm-sheet";
import { MenuGroup, MenuRow } from "@/components/ui/menu";
import { Sheet } from "@/components/ui/sheet";
import { Loading } from "@/components/ui/states";
import { Text } from "@/components/ui/text";
import { useAccount, useMemberMutation } from "@/hooks/use-member";
import { useServices } from "@/hooks/use-services";
import { useSheets } from "@/hooks/use-sheets";
import { logFault } from "@/services/log";
import { showToast } from "@/services/toast";
import { useCircle } from "@/store/circle";
import { forgetSession } from "@/store/session";

import { Avatar } from "./avatar";
import { BlockedMembers } from "./blocked-members";
import { NicknameRow } from "./nickname-row";
import { VerifyMobileSheet } from "./verify-mobile";

export function AccountScreen() {
  const { t } = useTranslation();
  const { remote } = useServices();
  const { data: me, error, isPending, refetch } = useAccount();
  const dropAllDrafts = useCircle((state) => state.dropAllDrafts);
  const { sheet, showSheet } = useSheets<
    "mobile" | "blocked" | "signOut" | "delete"
  >();

  /** The phone may be shared, so unsent text leaves with its writer. */
  function leave() {
    dropAllDrafts();
    forgetSession(remote).catch((fault: unknown) => logFault("session", fault));
  }

  const remove = useMemberMutation(
    ({ account }) => account.remove(),
    () => {
      leave();
      showToast("success", t("circle.account.deleted"));
    },
  );

  return (
    <Page title={t("circle.account.title")}>
      {isPending && <Loading />}
      <CallFailure error={error} onRetry={refetch} />
      {me && (
        <>
          <View className="items-center gap-2 py-4">
            <Avatar large id={me.id} nickname={me.nickname} />
            <Text variant="heading">{me.nickname}</Text>
          </View>
          <MenuGroup>
            <NicknameRow nickname={me.nickname} />
            <MenuRow
              icon="call"
              tone="green"
              label={t("circle.verify.address")}
              value={t(
                me.hasMobile
                  ? "circle.account.verified"
                  : "circle.account.unverified",
              )}
              onPress={me.hasMobile ? undefined : () => showSheet("mobile")}
            />
            <MenuRow
              icon="eye-off"
              tone="purple"
              label={t("circle.block.list")}
              onPress={() => showSheet("blocked")}
            />
          </MenuGroup>
        </>
      )}
      <MenuGroup>
        <MenuRow
          icon="log-out"
          tone="grey"
          label={t("circle.account.signOut")}
          onPress={() => showSheet("signOut")}
        />
        <MenuRow
          destructive
          icon="trash"
          label={t("circle.account.delete")}
          onPress={() => showSheet("delete")}
        />
      </MenuGroup>

      <VerifyMobileSheet {...sheet("mobile")} />
      <Sheet {...sheet("blocked")} title={t("circle.block.list")}>
        <BlockedMembers />
      </Sheet>
      <ConfirmSheet
        {...sheet("signOut")}
        title={t("circle.account.signOut")}
        message={t("circle.account.signOutNote")}
        confirmLabel={t("circle.account.signOut")}
        onConfirm={leave}
      />
      <ConfirmCall
        {...sheet("delete")}
        destructive
        title={t("circle.account.delete")}
        message={t("circle.account.deleteNote")}
        confirmLabel={t("circle.account.deleteConfirm")}
        call={remove}
      />
    </Page>
  );
}

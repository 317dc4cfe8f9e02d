import { useMutation } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Page } from "@/components/layout/page";
import { LegalLinks } from "@/components/legal/legal-links";
import { Card } from "@/components/ui/card";
import { IconTile } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { useIsSignedIn } from "@/hooks/use-member";
import { useServices } from "@/hooks/use-services";
import { keepSession } from "@/store/session";

import { CodeForm, type Proof } from "./code-form";

function SignInPage() {
  const { t } = useTranslation();
  const { remote } = useServices();
  const send = useMutation({
    mutationFn: (address: string) => remote.signIn.sendCode(address),
  });
  const confirm = useMutation({
    mutationFn: async ({ address, code }: Proof) =>
      keepSession((await remote.signIn.withCode(address, code)).token),
  });

  return (
    <Page title={t("circle.signIn.submit")}>
      <Card className="gap-5">
        <View className="flex-row items-center gap-3">
          <IconTile name="people-outline" tone="blue" />
          <View className="flex-1">
            <Text role="heading" variant="heading">
              {t("circle.signIn.title")}
            </Text>
            <Text variant="detail" color="muted">
              {t("circle.signIn.why")}
            </Text>
          </View>
        </View>
        <CodeForm purpose="signIn" send={send} confirm={confirm} />
      </Card>
      <View className="px-4">
        <Text variant="caption" color="muted" className="text-center">
          {t("circle.signIn.note")}
        </Text>
        <LegalLinks />
      </View>
    </Page>
  );
}

/** Shows the sign-in form in place of a page until there is a session, so signing in lands where the user was going. */
export function MembersOnly({ children }: { children: ReactNode }) {
  return useIsSignedIn() ? children : <SignInPage />;
}

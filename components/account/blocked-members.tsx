import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { Member } from "@/api/contract/accounts";
import { CallFailure } from "@/components/circle/call-failure";
import { Button } from "@/components/ui/button";
import { EmptyState, Loading } from "@/components/ui/states";
import { Text } from "@/components/ui/text";
import { useMemberMutation, useMemberQuery } from "@/hooks/use-member";

import { Avatar } from "./avatar";

function BlockedRow({ member }: { member: Member }) {
  const { t } = useTranslation();
  const unblock = useMemberMutation(({ account }) =>
    account.unblock(member.id),
  );
  return (
    <>
      <View className="flex-row items-center gap-3">
        <Avatar {...member} />
        <Text variant="row" className="flex-1">
          {member.nickname}
        </Text>
        <Button
          variant="secondary"
          label={t("circle.block.undo")}
          busy={unblock.isPending}
          onPress={unblock.mutate}
        />
      </View>
      <CallFailure error={unblock.error} onRetry={unblock.mutate} />
    </>
  );
}

export function BlockedMembers() {
  const { t } = useTranslation();
  const {
    data: members,
    error,
    refetch,
  } = useMemberQuery(["blocked"], ({ account }) => account.blocked());
  if (error) return <CallFailure fullPage error={error} onRetry={refetch} />;
  if (!members) return <Loading />;
  if (members.length === 0) {
    return (
      <EmptyState
        icon="happy-outline"
        title={t("circle.block.none")}
        hint={t("circle.block.noneHint")}
      />
    );
  }
  return members.map((member) => (
    <BlockedRow key={member.id} member={member} />
  ));
}

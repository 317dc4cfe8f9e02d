import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { useProfile } from "@/hooks/use-profile";
import type { Profile } from "@/lib/admission/profile";
import { describeOrigin, describeSubjects } from "@/lib/flow/describe-profile";
import { joinFacts } from "@/lib/format";
import type { Translate } from "@/lib/i18n";

function wordingOf(t: Translate, profile: Profile | null) {
  if (!profile)
    return { title: t("me.profile.add"), lines: [t("me.profile.addHint")] };
  const { score, slipRank: rank } = profile;
  return {
    action: t("me.profile.edit"),
    title: describeOrigin(t, profile),
    lines: [
      joinFacts(
        t("terms.scoreValue", { score }),
        rank !== undefined && t("me.profile.rank", { rank }),
      ),
      describeSubjects(t, profile),
    ],
  };
}

export function ProfileHeader() {
  const { t } = useTranslation();
  const { action, title, lines } = wordingOf(t, useProfile());

  return (
    <Touchable
      role="button"
      label={joinFacts(action, title, ...lines)}
      onPress={() => router.push("/flow")}
      className="mb-7 mt-10 flex-row items-center gap-4 px-2"
    >
      <View className="h-16 w-16 items-center justify-center">
        <View className="absolute inset-0 rounded-full bg-white opacity-20" />
        <Icon name="person" size={30} color="white" />
      </View>
      <View className="flex-1">
        <Text variant="title" color="white">
          {title}
        </Text>
        {lines.map((line) => (
          <Text key={line} variant="detail" color="white">
            {line}
          </Text>
        ))}
      </View>
      <Icon
        name={action ? "create-outline" : "chevron-forward"}
        size={22}
        color="white"
      />
    </Touchable>
  );
}

import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { HeroCard } from "@/components/ui/hero-card";
import { Term } from "@/components/ui/term";
import { Text } from "@/components/ui/text";
import type { Profile } from "@/lib/admission/profile";
import { describeRankSource } from "@/lib/admission/report/describe";
import type { Standing } from "@/lib/admission/standing";
import {
  describeOrigin,
  describeRank,
  describeSubjects,
} from "@/lib/flow/describe-profile";

interface StandingCardProps {
  profile: Profile;
  standing: Standing;
  /** An IconButton for the top corner. */
  action?: ReactNode;
}

/** Who the candidate is, their score and rank, and where that rank came from. */
export function StandingCard({ profile, standing, action }: StandingCardProps) {
  const { t } = useTranslation();
  return (
    <HeroCard className="gap-3">
      <View className="flex-row flex-wrap items-baseline gap-x-2.5 pr-7">
        <Text variant="label" color="white">
          {describeOrigin(t, profile)}
        </Text>
        <Text variant="caption" color="white">
          {describeSubjects(t, profile)}
        </Text>
      </View>
      <View className="flex-row flex-wrap gap-x-10">
        <View>
          <Text variant="caption" color="white">
            {t("terms.score")}
          </Text>
          <Text variant="display" color="white">
            {profile.score}
          </Text>
        </View>
        <View>
          <Term term="rank" color="white" />
          <Text variant="display" color="white">
            {describeRank(standing)}
          </Text>
        </View>
      </View>
      <Text variant="caption" color="white" className="-mt-2">
        {describeRankSource(t, standing)}
      </Text>
      {action && <View className="absolute right-2 top-2">{action}</View>}
    </HeroCard>
  );
}

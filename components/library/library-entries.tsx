import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Chip, ChipGroup } from "@/components/ui/chip";
import { EntryCard } from "@/components/ui/entry-card";
import { HeroCard } from "@/components/ui/hero-card";
import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { useColleges } from "@/hooks/use-colleges";
import { useCompare } from "@/hooks/use-compare";
import { useMajors } from "@/hooks/use-majors";
import { usePool } from "@/hooks/use-pool";
import { ELITE_TAGS } from "@/lib/admission/college";
import { provinceOf } from "@/lib/admission/provinces";
import { MAX_COMPARED } from "@/store/compare";

const POPULAR_TYPES = ["normal", "medical", "finance"] as const;

function CollegeShelf() {
  const { t } = useTranslation();
  const total = useColleges().data?.all.length;
  const pool = usePool();
  const shortcuts = [
    ...(pool
      ? [
          {
            label: provinceOf(pool.provinceCode).name,
            params: { province: pool.provinceCode },
          },
        ]
      : []),
    ...ELITE_TAGS.map((tag) => ({
      label: t(`terms.tag.${tag}`),
      params: { tag },
    })),
    ...POPULAR_TYPES.map((type) => ({
      label: t(`terms.type.${type}`),
      params: { type },
    })),
    { label: t("terms.level.vocational"), params: { level: "vocational" } },
  ];

  return (
    <View className="gap-2">
      <Touchable role="button" onPress={() => router.push("/colleges")}>
        <HeroCard className="min-h-[104px] justify-center gap-0.5">
          <View className="absolute -bottom-5 right-3 -rotate-12 opacity-20">
            <Icon name="school" size={116} color="white" />
          </View>
          <View className="flex-row items-center gap-1">
            <Text variant="title" color="white">
              {t("library.colleges.title")}
            </Text>
            <Icon name="chevron-forward" color="white" />
          </View>
          <Text variant="detail" color="white">
            {total === undefined
              ? t("common.loading")
              : t("library.home.colleges", { total })}
          </Text>
        </HeroCard>
      </Touchable>
      <ChipGroup scroll>
        {shortcuts.map(({ label, params }) => (
          <Chip
            key={label}
            role="button"
            label={label}
            onPress={() => router.push({ pathname: "/colleges", params })}
          />
        ))}
      </ChipGroup>
    </View>
  );
}

/** The ways into the library. */
export function LibraryEntries() {
  const { t } = useTranslation();
  const majors = useMajors().data?.all.length;
  const compared = useCompare().ids.length;

  return (
    <View className="gap-2">
      <CollegeShelf />
      <View className="flex-row flex-wrap gap-2.5">
        <EntryCard
          href="/majors"
          icon="albums-outline"
          tone="purple"
          title={t("library.majors.title")}
          detail={
            majors === undefined
              ? t("common.loading")
              : t("library.home.majors", { total: majors })
          }
        />
        <EntryCard
          href="/compare"
          icon="git-compare-outline"
          tone="blue"
          title={t("library.compare.title")}
          detail={t(
            compared > 0 ? "library.compare.picked" : "library.home.compare",
            { total: compared, max: MAX_COMPARED },
          )}
        />
        <EntryCard
          href="/articles"
          icon="newspaper-outline"
          tone="amber"
          title={t("knowledge.articles.title")}
          detail={t("library.home.articlesDetail")}
        />
        <EntryCard
          href="/qa"
          icon="chatbubbles-outline"
          tone="green"
          title={t("knowledge.qa.title")}
          detail={t("library.home.qaDetail")}
        />
      </View>
    </View>
  );
}

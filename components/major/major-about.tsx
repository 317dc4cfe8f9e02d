import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { TitleCard } from "@/components/library/title-card";
import { Card, Divider } from "@/components/ui/card";
import { Fact } from "@/components/ui/fact";
import { Notice } from "@/components/ui/notice";
import { Text } from "@/components/ui/text";
import { useProfile } from "@/hooks/use-profile";
import { describeRequirement } from "@/lib/admission/describe-programme";
import type { MajorDetail } from "@/lib/admission/major";
import { meets } from "@/lib/admission/subjects";
import { joinFacts, MISSING } from "@/lib/format";

/** What a major is, what it asks for and where it leads. */
export function MajorAbout({ major }: { major: MajorDetail }) {
  const { t } = useTranslation();
  const subjects = useProfile()?.subjects ?? [];
  const usual = major.usualRequirement;
  const isMostlyClosed =
    usual !== null &&
    subjects.length > 0 &&
    !meets(usual.requirement, subjects);

  return (
    <>
      <TitleCard
        name={major.name}
        facts={joinFacts(major.discipline, major.category, major.code)}
      />
      <Card className="flex-row flex-wrap gap-x-4 gap-y-2">
        <Fact label={t("library.major.degree")} value={major.degree} />
        <Fact label={t("library.major.duration")} value={major.duration} />
        <Fact
          label={t("library.major.subjects")}
          value={usual ? describeRequirement(t, usual.requirement) : MISSING}
          note={
            usual
              ? t("library.major.subjectsShare", {
                  percent: Math.floor(usual.share * 100),
                })
              : undefined
          }
        />
      </Card>
      {isMostlyClosed && (
        <Notice kind="warning" text={t("library.major.subjectsUnmet")} />
      )}
      <Card className="gap-2">
        <Text role="heading" variant="label">
          {t("library.major.intro")}
        </Text>
        <Text selectable>{major.intro}</Text>
        {major.caution !== null && (
          <Notice
            kind="warning"
            title={t("library.major.caution")}
            text={major.caution}
          />
        )}
        <View className="my-1">
          <Divider />
        </View>
        <Text role="heading" variant="label">
          {t("library.major.careers")}
        </Text>
        <View className="gap-1">
          {major.careers.map((career) => (
            <View key={career} className="flex-row gap-2">
              <View className="mt-2 h-1.5 w-1.5 rounded-full bg-blue-solid" />
              <Text className="flex-1">{career}</Text>
            </View>
          ))}
        </View>
        <Text variant="caption" color="muted">
          {t("library.major.credit")}
        </Text>
      </Card>
    </>
  );
}

import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Page } from "@/components/layout/page";
import { TitleCard } from "@/components/library/title-card";
import { Button } from "@/components/ui/button";
import { MenuGroup, MenuRow } from "@/components/ui/menu";
import { Section, TextLink } from "@/components/ui/section";
import { EmptyState, Loaded } from "@/components/ui/states";
import { useCollege } from "@/hooks/use-colleges";
import { useCompare } from "@/hooks/use-compare";
import { usePool } from "@/hooks/use-pool";
import type { College } from "@/lib/admission/college";
import { describeCollege } from "@/lib/library/college-facts";
import { poolToLink } from "@/lib/lookup/pool";

import { AboutSections } from "./about-sections";
import { AdmissionSections } from "./admission-sections";

function Actions({ college }: { college: College }) {
  const { t } = useTranslation();
  const compare = useCompare();
  const picked = compare.has(college);
  return (
    <View className="flex-row gap-3">
      <Button
        variant="tinted"
        icon="chatbubble-ellipses-outline"
        label={t("library.college.ask")}
        onPress={() =>
          router.push({
            pathname: "/assistant",
            params: { collegeId: college.id },
          })
        }
        className="grow"
      />
      <Button
        variant={picked ? "secondary" : "primary"}
        icon={picked ? "remove" : "add"}
        label={t(picked ? "library.compare.remove" : "library.compare.add")}
        onPress={() => compare.toggle(college)}
        className="shrink grow"
      />
    </View>
  );
}

function Links({ collegeId }: { collegeId: string }) {
  const { t } = useTranslation();
  const pool = usePool();
  const params = {
    collegeId,
    ...poolToLink(pool),
  };
  return (
    <Section title={t("common.more")} className="mt-2">
      <MenuGroup>
        <MenuRow
          icon="stats-chart"
          label={t("library.college.majorScores")}
          detail={t("library.college.majorScoresDetail")}
          onPress={() => router.push({ pathname: "/lookup/majors", params })}
        />
        <MenuRow
          icon="people"
          tone="green"
          label={t("library.college.circle")}
          detail={t("library.college.circleDetail")}
          onPress={() =>
            router.push({ pathname: "/circle", params: { collegeId } })
          }
        />
      </MenuGroup>
    </Section>
  );
}

export function CollegeScreen({ id }: { id: string }) {
  const { t } = useTranslation();
  const college = useCollege(id);
  const compared = useCompare().ids.length;

  return (
    <Page
      title={college.data?.name ?? t("library.colleges.title")}
      actions={
        compared > 0 && (
          <TextLink
            label={t("library.compare.open", { total: compared })}
            onPress={() => router.push("/compare")}
            className="pr-2"
          />
        )
      }
      footer={college.data && <Actions college={college.data} />}
    >
      <Loaded query={college}>
        {(found) =>
          found ? (
            <>
              <TitleCard
                name={found.name}
                facts={describeCollege(t, found)}
                badges={found.tags.map((tag) => t(`terms.tag.${tag}`))}
              />
              <AdmissionSections college={found} />
              <AboutSections college={found} />
              <Links collegeId={found.id} />
            </>
          ) : (
            <EmptyState
              icon="school-outline"
              title={t("library.colleges.none")}
              hint={t("common.notFound.hint")}
              action={{
                label: t("library.colleges.browse"),
                onPress: () => router.replace("/colleges"),
              }}
            />
          )
        }
      </Loaded>
    </Page>
  );
}

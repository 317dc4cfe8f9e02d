import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import { formatAverage } from "@/components/circle/wording";
import { Page } from "@/components/layout/page";
import { MenuGroup, MenuRow } from "@/components/ui/menu";
import { useCollege } from "@/hooks/use-colleges";
import { useRatings } from "@/hooks/use-member";
import { joinFacts } from "@/lib/format";
import { useCircle } from "@/store/circle";

import { ArrivalChecklist } from "./arrival-checklist";

export function LifeScreen() {
  const { t } = useTranslation();
  const collegeId = useCircle((state) => state.collegeId);
  const college = useCollege(collegeId).data;
  const dorms = useRatings(collegeId).data?.find(
    ({ category }) => category === "dorm",
  );

  return (
    <Page title={t("life.title")}>
      <MenuGroup>
        <MenuRow
          icon="shield-checkmark"
          tone="green"
          label={t("life.scams")}
          detail={t("life.scamsDetail")}
          onPress={() => router.push("/articles?category=scam")}
        />
        <MenuRow
          icon="bed"
          tone="amber"
          label={t("life.dorms")}
          detail={joinFacts(
            college?.name,
            dorms
              ? t("circle.ratings.people", { people: dorms.people })
              : t("life.dormsDetail"),
          )}
          value={dorms && t("life.average", { average: formatAverage(dorms) })}
          onPress={() => router.push("/circle?category=dorm")}
        />
      </MenuGroup>
      <ArrivalChecklist />
    </Page>
  );
}

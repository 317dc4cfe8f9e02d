import { router } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { CollegePickerSheet } from "@/components/college/college-picker-sheet";
import { CollegeRow } from "@/components/college/college-row";
import { Page } from "@/components/layout/page";
import { Button } from "@/components/ui/button";
import { EmptyState, Loaded } from "@/components/ui/states";
import { Text } from "@/components/ui/text";
import { useCircle } from "@/store/circle";

import { CategorySegments } from "./category-segments";
import { Feed } from "./feed";
import { RefreshButton } from "./refresh-button";
import { usePlace } from "./use-place";

export function CircleScreen() {
  const { t } = useTranslation();
  const { college, category } = usePlace();
  const chooseCollege = useCircle((state) => state.chooseCollege);
  const [isPicking, setPicking] = useState(false);
  const startPicking = () => setPicking(true);
  const collegeId = college.data?.id;

  const frame = college.data && {
    actions: <RefreshButton />,
    top: (
      <>
        <CollegeRow
          college={college.data}
          onPress={startPicking}
          className="-mx-4 -mt-1 px-4"
          aside={
            <Text variant="detail" strong color="blue">
              {t("circle.college.change")}
            </Text>
          }
        />
        <CategorySegments
          noneLabel={t("common.all")}
          value={category}
          onChange={(chosen) => router.setParams({ category: chosen })}
        />
      </>
    ),
    footer: (
      <Button
        large
        icon="create-outline"
        label={t(
          category ? "circle.compose.openReview" : "circle.compose.open",
        )}
        onPress={() =>
          router.push({
            pathname: "/circle/compose",
            params: { collegeId, category },
          })
        }
      />
    ),
  };

  return (
    <Page title={t("circle.title")} scroll={false} {...frame}>
      <Loaded query={college}>
        {(found) =>
          found ? (
            <Feed
              key={`${found.id} ${category}`}
              collegeId={found.id}
              category={category}
            />
          ) : (
            <EmptyState
              icon="school-outline"
              title={t("circle.college.none")}
              hint={t("circle.college.noneHint")}
              action={{
                label: t("circle.college.pick"),
                onPress: startPicking,
              }}
            />
          )
        }
      </Loaded>
      <CollegePickerSheet
        open={isPicking}
        onClose={() => setPicking(false)}
        pickedIds={[collegeId]}
        onPick={({ id }) => {
          chooseCollege(id);
          router.setParams({ collegeId: id });
        }}
      />
    </Page>
  );
}

import { useState } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";

import { CollegePickerSheet } from "@/components/college/college-picker-sheet";
import { Page } from "@/components/layout/page";
import { BandBasis } from "@/components/library/band-basis";
import { PoolPicker } from "@/components/library/pool-picker";
import { Button } from "@/components/ui/button";
import { Chip } from "@/components/ui/chip";
import { EmptyState, Loaded } from "@/components/ui/states";
import { Text } from "@/components/ui/text";
import { type Comparison, loadComparison } from "@/db/reference/comparison";
import { useCompare } from "@/hooks/use-compare";
import { useLocalQuery } from "@/hooks/use-database";
import { usePool } from "@/hooks/use-pool";
import { useProfile } from "@/hooks/use-profile";
import { provinceOf } from "@/lib/admission/provinces";
import { joinFacts } from "@/lib/format";
import {
  compareFacts,
  compareRecords,
  type ComparisonRow,
} from "@/lib/library/comparison";
import { MAX_COMPARED } from "@/store/compare";

import { NamesRow, ValueRow, VerdictRow } from "./compare-rows";

function GroupTitle({ text }: { text: string }) {
  return (
    <Text role="heading" variant="label" className="px-3 pb-2 pt-4">
      {text}
    </Text>
  );
}

function Table({
  colleges,
  records,
  verdicts,
  onlyDifferences,
}: Comparison & { onlyDifferences: boolean }) {
  const { t } = useTranslation();
  const profile = useProfile();
  const { remove } = useCompare();
  const draw = (rows: ComparisonRow[]) =>
    rows
      .filter(({ differs }) => differs || !onlyDifferences)
      .map((row) => (
        <ValueRow key={joinFacts(row.label, row.note)} row={row} />
      ));

  return (
    <>
      <NamesRow colleges={colleges} onRemove={remove} />
      <ScrollView tabIndex={0} contentContainerClassName="pb-8">
        <GroupTitle
          text={joinFacts(
            t("library.lines.title"),
            profile &&
              t("library.pool.candidates", {
                province: provinceOf(profile.provinceCode).name,
              }),
          )}
        />
        {!profile && (
          <View className="px-3 pb-2">
            <PoolPicker />
          </View>
        )}
        {verdicts && <VerdictRow verdicts={verdicts} />}
        {records && draw(compareRecords(t, records))}
        <GroupTitle text={t("library.compare.facts")} />
        {draw(compareFacts(t, colleges))}
        <View className="gap-1 p-3">
          <BandBasis />
          <Text variant="caption" color="muted">
            {t("library.compare.legend")}
          </Text>
        </View>
      </ScrollView>
    </>
  );
}

export function CompareScreen() {
  const { t } = useTranslation();
  const { ids, add, checkRoom } = useCompare();
  const profile = useProfile();
  const pool = usePool();
  const comparison = useLocalQuery(["comparison", ids, pool, profile], (db) =>
    loadComparison(db, ids, pool, profile),
  );
  const [picking, setPicking] = useState(false);
  const [onlyDifferences, setOnlyDifferences] = useState(false);
  const pick = () => setPicking(checkRoom());
  const canDiffer = ids.length > 1;

  const footer = (
    <View className="flex-row items-center gap-3">
      {canDiffer && (
        <Chip
          label={t("library.compare.onlyDifferences")}
          selected={onlyDifferences}
          onPress={() => setOnlyDifferences(!onlyDifferences)}
        />
      )}
      <Button
        variant={canDiffer ? "tinted" : "primary"}
        icon="add"
        label={`${t("library.compare.pick")} ${ids.length}/${MAX_COMPARED}`}
        onPress={pick}
        className="flex-1"
      />
    </View>
  );

  return (
    <Page
      wide
      title={t("library.compare.title")}
      scroll={false}
      footer={ids.length > 0 && footer}
    >
      {ids.length === 0 ? (
        <View className="flex-1 justify-center pb-24">
          <EmptyState
            icon="git-compare-outline"
            title={t("library.compare.empty")}
            hint={t("library.compare.emptyHint", { max: MAX_COMPARED })}
            action={{ label: t("library.compare.pick"), onPress: pick }}
          />
        </View>
      ) : (
        <Loaded query={comparison}>
          {(found) => (
            <Table {...found} onlyDifferences={onlyDifferences && canDiffer} />
          )}
        </Loaded>
      )}
      <CollegePickerSheet
        open={picking}
        onClose={() => setPicking(false)}
        title={t("library.compare.pick")}
        pickedIds={ids}
        onPick={add}
      />
    </Page>
  );
}

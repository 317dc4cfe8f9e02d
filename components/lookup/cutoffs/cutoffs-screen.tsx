import { useLocalSearchParams } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { Page } from "@/components/layout/page";
import { ResultList } from "@/components/library/result-list";
import { Chip, ChipGroup } from "@/components/ui/chip";
import { Loaded } from "@/components/ui/states";
import { SearchField, TextField } from "@/components/ui/text-field";
import { useCollege } from "@/hooks/use-colleges";
import { useCutoffRows } from "@/hooks/use-cutoff-rows";
import { useCandidateIn } from "@/hooks/use-pool";
import { type Level, LEVELS } from "@/lib/admission/college";
import type { Pool } from "@/lib/admission/lines";
import { provinceOf } from "@/lib/admission/provinces";
import { describeRankSource } from "@/lib/admission/report/describe";
import { LATEST_YEAR } from "@/lib/admission/years";
import { describeRankFault } from "@/lib/input/faults";
import { readRank } from "@/lib/input/whole-number";
import { countChanges, ORDINARY_LINES } from "@/lib/lookup/cutoff-filter";
import type { CutoffOrder, CutoffRow } from "@/lib/lookup/cutoff-table";

import { PoolBar } from "../pool-bar";
import { PoolPage } from "../pool-page";
import { ScaleNotice } from "../scale-notice";
import { CutoffFilterSheet } from "./cutoff-filter-sheet";
import { CutoffHeader, CutoffRowView } from "./cutoff-rows";
import { CutoffSheet } from "./cutoff-sheet";
import { NoCutoffs } from "./no-cutoffs";

const HIGHEST_FIRST: CutoffOrder = { year: LATEST_YEAR, descending: true };

function CutoffTable({
  pool,
  onPoolChange,
}: {
  pool: Pool;
  onPoolChange: (pool: Pool) => void;
}) {
  const { t } = useTranslation();
  const province = provinceOf(pool.provinceCode);
  const linked = useCollege(
    useLocalSearchParams<{ collegeId?: string }>().collegeId,
  ).data;
  const { standing } = useCandidateIn(pool);

  // Each of these follows the link or the profile until the user sets it.
  const [typedText, setText] = useState<string>();
  const [typedRank, setRankText] = useState<string>();
  const [chosenLevel, setLevel] = useState<Level>();
  const text = typedText ?? linked?.name ?? "";
  const rankText = typedRank ?? String(standing?.rank ?? "");
  const level =
    chosenLevel ?? linked?.level ?? standing?.level ?? "undergraduate";

  const [filter, setFilter] = useState(ORDINARY_LINES);
  const [sort, setSort] = useState<CutoffOrder | "near">();
  const [sheet, setSheet] = useState<"filter" | "row">();
  const [openedRow, setOpenedRow] = useState<CutoffRow>();

  const isSearching = text.trim() !== "";
  const rank = readRank(rankText);
  const nearRank = sort === "near" ? rank.value : undefined;
  const chosenOrder = sort === "near" ? nearRank && { nearRank } : sort;
  const order = chosenOrder || (isSearching ? null : HIGHEST_FIRST);
  const { rows, bestMatch, heldLines } = useCutoffRows({
    pool,
    level,
    text,
    filter,
    order,
    isFiltering: sheet === "filter",
  });
  const hasRanks = heldLines?.some(({ minRank }) => minRank !== null) ?? true;
  const changes = countChanges(filter);

  // Batches are named by each province for each level, and a rank holds only in its own pool.
  function changeLevel(next: Level) {
    setLevel(next);
    setFilter({ ...filter, batches: [] });
  }

  function changePool(next: Pool) {
    onPoolChange(next);
    setRankText(undefined);
    setFilter({ ...filter, batches: [] });
  }

  function openRow(row: CutoffRow) {
    setOpenedRow(row);
    setSheet("row");
  }

  const top = (
    <>
      <PoolBar pool={pool} onPoolChange={changePool} />
      <SearchField
        label={t("library.colleges.search")}
        value={text}
        onChangeText={setText}
        className="mt-1"
      />
      <ChipGroup scroll>
        <Chip
          role="button"
          icon="options-outline"
          selected={changes > 0}
          label={t("library.filter.title")}
          detail={changes > 0 ? String(changes) : undefined}
          onPress={() => setSheet("filter")}
        />
        {LEVELS.map((each) => (
          <Chip
            key={each}
            role="radio"
            label={t(`terms.level.${each}`)}
            selected={each === level}
            onPress={() => changeLevel(each)}
          />
        ))}
        {(hasRanks || sort === "near") && (
          <Chip
            label={t("data.cutoffs.near")}
            selected={sort === "near"}
            onPress={() => setSort(sort === "near" ? undefined : "near")}
          />
        )}
      </ChipGroup>
      {sort === "near" && (
        <TextField
          hideLabel
          icon="locate-outline"
          inputMode="numeric"
          autoFocus={rankText === ""}
          label={t("data.cutoffs.myRank")}
          placeholder={t("data.cutoffs.myRank")}
          value={rankText}
          onChangeText={setRankText}
          error={describeRankFault(t, rank.fault)}
          hint={
            standing && typedRank === undefined
              ? t("data.cutoffs.ownRank", {
                  source: describeRankSource(t, standing),
                })
              : undefined
          }
        />
      )}
    </>
  );

  return (
    <Page title={t("data.cutoffs.title")} scroll={false} top={top}>
      <ScaleNotice province={province} hasVocational={level === "vocational"} />
      <Loaded query={rows}>
        {(listed) => (
          <>
            <CutoffHeader
              pool={pool}
              count={listed.length}
              order={order}
              onOrderChange={setSort}
            />
            <ResultList
              items={listed}
              request={JSON.stringify([pool, level, text, filter, order])}
              renderItem={(row) => (
                <CutoffRowView
                  row={row}
                  nearRank={nearRank}
                  onPress={openRow}
                />
              )}
              empty={
                <NoCutoffs
                  isSearching={isSearching}
                  bestMatch={bestMatch}
                  level={level}
                  filter={filter}
                  onLevelChange={changeLevel}
                  onFilterChange={setFilter}
                />
              }
            />
          </>
        )}
      </Loaded>
      <CutoffFilterSheet
        open={sheet === "filter"}
        onClose={() => setSheet(undefined)}
        province={province}
        lines={heldLines ?? []}
        filter={filter}
        onChange={setFilter}
        count={rows.data?.length ?? 0}
      />
      {openedRow && (
        <CutoffSheet
          open={sheet === "row"}
          onClose={() => setSheet(undefined)}
          row={openedRow}
          pool={pool}
          level={level}
        />
      )}
    </Page>
  );
}

export function CutoffsScreen() {
  const { t } = useTranslation();
  return (
    <PoolPage title={t("data.cutoffs.title")}>
      {(pool, onPoolChange) => (
        <CutoffTable pool={pool} onPoolChange={onPoolChange} />
      )}
    </PoolPage>
  );
}

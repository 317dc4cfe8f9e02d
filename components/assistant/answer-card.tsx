import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import { MenuRow } from "@/components/ui/menu";
import type { Card } from "@/lib/assistant/answer";
import { cardTitle } from "@/lib/assistant/plain-text";
import { formatCount, joinFacts } from "@/lib/format";
import type { Translate } from "@/lib/i18n";

import { CardFrame } from "./card-frame";
import { CollegeLinesRow, FigureRow, MajorLinesRow } from "./card-rows";

/** The screen behind a card whose rows do not open their own. */
function actionOf(t: Translate, card: Card) {
  if (card.kind === "majorLines") {
    const params = {
      province: card.provinceCode,
      track: card.rows[0]?.lines[0]?.track,
      collegeId: card.college.id,
    };
    return {
      label: t("common.seeAll"),
      onPress: () => router.push({ pathname: "/lookup/majors", params }),
    };
  }
  if (card.kind !== "rank" && card.kind !== "controlLines") return undefined;
  const [row] = card.rows;
  const params = {
    province: card.provinceCode,
    track: row?.track,
    year: row?.year,
    score: row?.score,
  };
  return {
    label: t("assistant.card.open"),
    onPress: () => router.push({ pathname: "/lookup/rank", params }),
  };
}

function rowsOf(t: Translate, card: Card) {
  switch (card.kind) {
    case "rank":
      return card.rows.map(
        ({ year, track, score, rank, band: [best, worst] }) => (
          <FigureRow
            key={`${year}${track}${score}`}
            label={joinFacts(
              `${year} ${t(`terms.track.${track}`)}`,
              t("terms.scoreValue", { score }),
            )}
            detail={t("assistant.card.band", { best, worst })}
            value={formatCount(rank)}
          />
        ),
      );
    case "controlLines":
      return card.rows.map(({ year, track, batch, score }) => (
        <FigureRow
          key={`${year}${track}${batch}`}
          label={batch}
          detail={`${year} ${t(`terms.track.${track}`)}`}
          value={String(score)}
        />
      ));
    case "colleges":
      return card.rows.map((row, index) => (
        <CollegeLinesRow key={index} {...row} />
      ));
    case "majorLines":
      return card.rows.map((row, index) => (
        <MajorLinesRow key={index} {...row} />
      ));
    case "majors":
      return card.rows.map(({ code, name, detail }) => (
        <MenuRow
          key={code}
          label={name}
          detail={detail}
          onPress={() =>
            router.push({ pathname: "/majors/[code]", params: { code } })
          }
        />
      ));
    case "reading":
      return card.rows.map(({ id, title }) => (
        <MenuRow
          key={id}
          label={title}
          onPress={() => router.push({ pathname: "/qa", params: { id } })}
        />
      ));
  }
}

export function AnswerCard({ card }: { card: Card }) {
  const { t } = useTranslation();
  return (
    <CardFrame
      title={cardTitle(t, card)}
      source={card.source}
      action={actionOf(t, card)}
    >
      {rowsOf(t, card)}
    </CardFrame>
  );
}

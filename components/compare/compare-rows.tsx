import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { openCollege } from "@/components/college/college-row";
import { OutcomePill } from "@/components/library/outcome-pill";
import { IconButton } from "@/components/ui/button";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import type { College } from "@/lib/admission/college";
import { describeOdds } from "@/lib/admission/report/describe";
import type { Verdict } from "@/lib/admission/report/verdict";
import type { ComparisonRow } from "@/lib/library/comparison";

// Four columns share the screen's width, so nothing scrolls sideways and the labels never leave.
const LABEL = "w-[19%] min-w-[68px] justify-center py-2 pl-3";
const CELL = "min-w-0 flex-1 items-center justify-center px-0.5 py-2";

function Note({ text, className }: { text?: string; className?: string }) {
  if (text === undefined) return null;
  return (
    <Text variant="pill" strong={false} color="muted" className={className}>
      {text}
    </Text>
  );
}

function Row({
  label,
  note,
  children,
}: {
  label: string;
  note?: string;
  children: ReactNode;
}) {
  return (
    <View
      testID="compare-row"
      className="min-h-12 flex-row border-b border-field bg-card pr-1"
    >
      <View className={LABEL}>
        <Text variant="caption" strong color="muted">
          {label}
        </Text>
        <Note text={note} />
      </View>
      {children}
    </View>
  );
}

export function NamesRow({
  colleges,
  onRemove,
}: {
  colleges: readonly College[];
  onRemove: (college: College) => void;
}) {
  const { t } = useTranslation();
  return (
    <View className="flex-row border-b border-line bg-card pr-1">
      <View className={LABEL} />
      {colleges.map((college) => (
        <View key={college.id} className="min-w-0 flex-1 items-center">
          <Touchable
            role="button"
            onPress={() => openCollege(college)}
            className="min-h-11 w-full grow justify-center px-2 pt-3 max-[359px]:px-1"
          >
            <Text variant="detail" strong className="text-center">
              {college.name}
            </Text>
          </Touchable>
          <IconButton
            icon="close-circle"
            size={18}
            color="faint"
            label={t("library.compare.removeNamed", { name: college.name })}
            onPress={() => onRemove(college)}
            className="-mb-1.5"
          />
        </View>
      ))}
    </View>
  );
}

export function VerdictRow({ verdicts }: { verdicts: readonly Verdict[] }) {
  const { t } = useTranslation();
  return (
    <Row label={t("library.chances")}>
      {verdicts.map(({ college, outcome, item }) => (
        <View key={college.id} className={`gap-0.5 ${CELL}`}>
          <OutcomePill outcome={outcome} />
          {item?.band && item.odds !== null && (
            <Note text={describeOdds(t, item.odds)} className="text-center" />
          )}
        </View>
      ))}
    </Row>
  );
}

/** A value that every college shares is written once, in grey, so that the eye goes to the differences. */
export function ValueRow({
  row: { label, note, cells, differs },
}: {
  row: ComparisonRow;
}) {
  const isShared = !differs && cells.length > 1;
  return (
    <Row label={label} note={note}>
      {(isShared ? cells.slice(0, 1) : cells).map((cell, index) => (
        <View
          key={index}
          className={`my-1 rounded-lg ${CELL} ${cell.leads ? "bg-blue-wash" : "bg-transparent"}`}
        >
          <Text
            variant="detail"
            strong={cell.leads}
            color={cell.leads ? "blue" : isShared ? "muted" : "main"}
            className="max-w-full text-center"
          >
            {isShared ? cell.text.replaceAll("\n", " · ") : cell.text}
          </Text>
          <Note text={cell.note} className="max-w-full text-center" />
        </View>
      ))}
    </Row>
  );
}

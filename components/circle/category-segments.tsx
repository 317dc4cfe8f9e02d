import { useTranslation } from "react-i18next";

import { REVIEW_CATEGORIES, type ReviewCategory } from "@/api/contract/circle";
import { Segments } from "@/components/ui/segments";

interface CategorySegmentsProps {
  /** The first segment, which stands for no category. */
  noneLabel: string;
  value: ReviewCategory | null | undefined;
  onChange: (category: ReviewCategory | undefined) => void;
}

export function CategorySegments({
  noneLabel,
  value,
  onChange,
}: CategorySegmentsProps) {
  const { t } = useTranslation();
  const reviews = REVIEW_CATEGORIES.map((category) => ({
    value: category,
    label: t(`circle.category.${category}`),
  }));
  return (
    <Segments<ReviewCategory | "none">
      label={t("circle.kind")}
      options={[{ value: "none", label: noneLabel }, ...reviews]}
      value={value ?? "none"}
      onChange={(chosen) => onChange(chosen === "none" ? undefined : chosen)}
    />
  );
}

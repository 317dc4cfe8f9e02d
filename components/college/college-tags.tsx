import { useTranslation } from "react-i18next";

import { Pill } from "@/components/ui/pill";
import type { College } from "@/lib/admission/college";

/** The 985, 211 and 双一流 pills, for a row that wraps. Indigo keeps them apart from the band colours. */
export function CollegeTags({ college }: { college: Pick<College, "tags"> }) {
  const { t } = useTranslation();
  return college.tags.map((tag) => (
    <Pill key={tag} tone="indigo" label={t(`terms.tag.${tag}`)} />
  ));
}

import { useTranslation } from "react-i18next";

import { Page } from "@/components/layout/page";
import { Card } from "@/components/ui/card";
import { Markdown } from "@/components/ui/markdown";
import { Text } from "@/components/ui/text";
import { PRIVACY_POLICY } from "@/content/legal/privacy";
import { USER_AGREEMENT } from "@/content/legal/terms";
import { LEGAL_DATE, type LegalPage } from "@/lib/legal/edition";

const TEXTS = { privacy: PRIVACY_POLICY, terms: USER_AGREEMENT };

export function LegalScreen({ page }: { page: LegalPage }) {
  const { t } = useTranslation();
  return (
    <Page title={t(`me.legal.${page}`)}>
      <Card className="gap-3">
        <Text variant="caption" color="muted">
          {t("me.legalDate", { date: LEGAL_DATE })}
        </Text>
        <Markdown>{TEXTS[page]}</Markdown>
      </Card>
    </Page>
  );
}

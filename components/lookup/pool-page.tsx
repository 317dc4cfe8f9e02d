import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Page } from "@/components/layout/page";
import { Card } from "@/components/ui/card";
import { ProvinceGrid } from "@/components/ui/province-picker";
import { Section } from "@/components/ui/section";
import { Text } from "@/components/ui/text";
import { useChosenPool } from "@/hooks/use-pool";
import type { Pool } from "@/lib/admission/lines";
import { inProvince, poolFromLink } from "@/lib/lookup/pool";

interface PoolPageProps {
  title: string;
  children: (pool: Pool, onPoolChange: (pool: Pool) => void) => ReactNode;
}

/** Asks for the candidates' province if neither the link nor the profile gives one, then draws the page. */
export function PoolPage({ title, children }: PoolPageProps) {
  const { t } = useTranslation();
  const [pool, setPool] = useChosenPool(poolFromLink(useLocalSearchParams()));
  if (pool) return children(pool, setPool);
  return (
    <Page title={title}>
      <Card>
        <Section title={t("data.pool.pick")}>
          <Text variant="detail" color="muted" className="-mt-2">
            {t("data.pool.why")}
          </Text>
          <ProvinceGrid
            selected={[]}
            onPress={(code) => setPool(inProvince(code))}
          />
        </Section>
      </Card>
    </Page>
  );
}

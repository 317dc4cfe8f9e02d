import { router, useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Page } from "@/components/layout/page";
import { EmptyState, Loaded } from "@/components/ui/states";
import { useCachedPaper, useShelf } from "@/hooks/use-papers";
import type { CachedPaper } from "@/services/paper-shelf";

import { PaperCard } from "./paper-card";

function DownloadOffer({ id }: { id: string }) {
  const { t } = useTranslation();
  const item = useShelf().shelf.data?.find(({ paper }) => paper.id === id);
  return (
    <>
      <EmptyState
        icon="cloud-download-outline"
        title={t("study.papers.notCached")}
        hint={t("study.papers.notCachedHint")}
        action={
          item
            ? undefined
            : {
                label: t("common.seeAll"),
                onPress: () => router.replace("/papers"),
              }
        }
      />
      {item && <PaperCard {...item} />}
    </>
  );
}

/** Draws the screen for the route's paper, or offers the download if its file is not on the device. */
export function WithCachedPaper({
  title,
  children,
}: {
  title: string;
  children: (cached: CachedPaper) => ReactNode;
}) {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useCachedPaper(id);
  if (query.data) return children(query.data);
  return (
    <Page title={title}>
      <Loaded query={query}>{() => <DownloadOffer id={id} />}</Loaded>
    </Page>
  );
}

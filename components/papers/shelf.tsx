import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { Paper } from "@/api/contract/papers";
import { LongList } from "@/components/ui/long-list";
import {
  EmptyState,
  Loaded,
  Loading,
  NeedsNetwork,
} from "@/components/ui/states";
import { useShelf } from "@/hooks/use-papers";

import { PaperCard } from "./paper-card";

interface ShelfProps {
  holds: (paper: Paper) => boolean;
  emptyTitle: string;
}

export function Shelf({ holds, emptyTitle }: ShelfProps) {
  const { t } = useTranslation();
  const { shelf, refresh } = useShelf();
  const retry = () => refresh.refetch();

  function drawEmpty() {
    if (refresh.isFetching) return <Loading />;
    if (refresh.isError) return <NeedsNetwork onRetry={retry} />;
    return (
      <EmptyState
        icon="file-tray-outline"
        title={emptyTitle}
        hint={t("study.papers.emptyHint")}
      />
    );
  }

  return (
    <Loaded query={shelf}>
      {(all) => {
        const items = all.filter(({ paper }) => holds(paper));
        if (items.length === 0) return drawEmpty();
        return (
          <LongList
            data={items}
            keyExtractor={({ paper }) => paper.id}
            renderItem={({ item }) => (
              <View className="pb-3">
                <PaperCard {...item} />
              </View>
            )}
            maintainVisibleContentPosition={{ disabled: true }}
            contentContainerStyle={{ padding: 16 }}
            ListHeaderComponent={
              refresh.isError && !refresh.isFetching ? (
                <View className="pb-3">
                  <NeedsNetwork
                    inline
                    hint={t("study.papers.offlineHint")}
                    onRetry={retry}
                  />
                </View>
              ) : null
            }
          />
        );
      }}
    </Loaded>
  );
}

import { type ReactElement, type ReactNode, useState } from "react";
import { View } from "react-native";

import type { Post } from "@/api/contract/circle";
import { LongList } from "@/components/ui/long-list";
import { Loading } from "@/components/ui/states";
import { useMemberRefresh, type usePostPages } from "@/hooks/use-member";

import { CallFailure } from "./call-failure";

interface PostListProps {
  pages: ReturnType<typeof usePostPages>;
  renderPost: (post: Post) => ReactElement;
  header: ReactNode;
  empty: ReactElement;
}

const PADDING = { paddingHorizontal: 16, paddingBottom: 24 };
/** A new post must show at the top, where the list would otherwise keep it scrolled out of sight. */
const FOLLOW_NO_ROW = { disabled: true };

export function PostList({ pages, renderPost, header, empty }: PostListProps) {
  const {
    data: posts,
    error,
    isRefetchError,
    isFetchNextPageError,
    isFetchingNextPage,
    fetchNextPage,
  } = pages;
  const mayLoadMore = pages.hasNextPage && !pages.isFetching && !error;
  const refresh = useMemberRefresh();
  const [isPulled, setPulled] = useState(false);

  if (!posts)
    return error ? (
      <CallFailure fullPage error={error} onRetry={refresh} />
    ) : (
      <Loading />
    );

  function pullToRefresh() {
    setPulled(true);
    void refresh().finally(() => setPulled(false));
  }

  return (
    <>
      {isRefetchError && (
        <View className="px-4 pt-3">
          <CallFailure error={error} onRetry={refresh} />
        </View>
      )}
      <LongList
        data={posts}
        keyExtractor={(post) => post.id}
        renderItem={({ item }) => (
          <View className="pt-3">{renderPost(item)}</View>
        )}
        ListHeaderComponent={
          <View className="gap-3">
            {/* Turns the gap into a top margin that is there only when something follows. */}
            <View />
            {header}
          </View>
        }
        ListEmptyComponent={empty}
        ListFooterComponent={
          <View className="pt-3">
            {isFetchingNextPage ? (
              <Loading />
            ) : (
              isFetchNextPageError && (
                <CallFailure error={error} onRetry={fetchNextPage} />
              )
            )}
          </View>
        }
        onEndReached={() => mayLoadMore && fetchNextPage()}
        refreshing={isPulled}
        onRefresh={pullToRefresh}
        contentContainerStyle={PADDING}
        maintainVisibleContentPosition={FOLLOW_NO_ROW}
        keyboardShouldPersistTaps="handled"
      />
    </>
  );
}

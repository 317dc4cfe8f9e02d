import { useLocalSearchParams } from "expo-router";
import { useTranslation } from "react-i18next";

import type { Post } from "@/api/contract/circle";
import { RemoteError } from "@/api/remote-error";
import { goBack, Page } from "@/components/layout/page";
import { EmptyState, Loading } from "@/components/ui/states";
import { Text } from "@/components/ui/text";
import {
  useMemberQuery,
  useMemberRefresh,
  usePostPages,
} from "@/hooks/use-member";

import { CallFailure } from "./call-failure";
import { PostCard } from "./post-card";
import { PostList } from "./post-list";
import { RefreshButton } from "./refresh-button";
import { ReplyBar } from "./reply-bar";
import { usePostMenu } from "./use-post-menu";

export function ThreadScreen() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const refresh = useMemberRefresh();
  const { data: head, error } = useMemberQuery(["post", id], ({ circle }) =>
    circle.get(id),
  );
  const replies = usePostPages(["replies", id], (circle, cursor) =>
    circle.replies(id, cursor),
  );
  const { openMenu, menu } = usePostMenu((gone) => gone.id === id && goBack());
  const title = t(head?.kind === "review" ? "circle.review" : "circle.post");

  if (
    error instanceof RemoteError &&
    (error.code === "notFound" || error.code === "invalid")
  ) {
    return (
      <Page title={title}>
        <EmptyState
          icon="eye-off-outline"
          title={t("circle.thread.gone")}
          hint={t("circle.refused.notFound")}
          action={{ label: t("circle.thread.leave"), onPress: goBack }}
        />
      </Page>
    );
  }

  if (!head) {
    return (
      <Page title={title}>
        {error ? (
          <CallFailure fullPage error={error} onRetry={refresh} />
        ) : (
          <Loading />
        )}
      </Page>
    );
  }

  const renderPost = (post: Post) => <PostCard post={post} onMenu={openMenu} />;

  return (
    <Page
      title={title}
      scroll={false}
      actions={<RefreshButton />}
      footer={head.state === "visible" && <ReplyBar postId={id} />}
    >
      <PostList
        pages={replies}
        renderPost={renderPost}
        header={
          <>
            {renderPost(head)}
            {Boolean(replies.data?.length) && (
              <Text
                role="heading"
                variant="detail"
                color="muted"
                className="-mb-1 px-4 pt-1"
              >
                {t("circle.thread.count", { replies: head.replyCount })}
              </Text>
            )}
          </>
        }
        empty={
          <EmptyState
            icon="chatbubble-outline"
            title={t("circle.empty.replies")}
            hint={t("circle.empty.repliesHint")}
          />
        }
      />
      {menu}
    </Page>
  );
}

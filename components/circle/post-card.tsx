import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { Post } from "@/api/contract/circle";
import { Avatar } from "@/components/account/avatar";
import { IconButton } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { Icon } from "@/components/ui/icon";
import { Notice } from "@/components/ui/notice";
import { Pill } from "@/components/ui/pill";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { formatTime } from "@/lib/calendar";
import { joinFacts } from "@/lib/format";

import { Stars } from "./stars";

const PREVIEW_LINES = 6;

interface PostCardProps {
  post: Post;
  onMenu: (post: Post) => void;
  /** Given in a feed, where the text is a preview that opens its thread. */
  onOpen?: (post: Post) => void;
}

export function PostCard({ post, onMenu, onOpen }: PostCardProps) {
  const { t } = useTranslation();
  return (
    <Card testID="post" className="gap-2">
      <View className="flex-row items-center gap-2.5">
        <Avatar id={post.authorId} nickname={post.authorName} />
        <View className="flex-1">
          <Text strong numberOfLines={1}>
            {post.authorName}
          </Text>
          <Text variant="caption" color="muted">
            {joinFacts(
              formatTime(post.createdAt),
              post.isEdited && t("circle.edited"),
            )}
          </Text>
        </View>
        <IconButton
          icon="ellipsis-horizontal"
          size={18}
          color="muted"
          label={t("common.more")}
          onPress={() => onMenu(post)}
          className="-my-1 -mr-3"
        />
      </View>

      {post.state === "hidden" && (
        <Notice kind="warning" text={t("circle.hidden")} />
      )}

      {post.category && post.rating !== null && (
        <View className="flex-row flex-wrap items-center gap-2">
          <Pill tone="amber" label={t(`circle.category.${post.category}`)} />
          <Stars rating={post.rating} />
          {post.campus !== null && (
            <Text variant="caption" color="muted">
              {post.campus}
            </Text>
          )}
        </View>
      )}

      {onOpen ? (
        <Touchable role="button" onPress={() => onOpen(post)} className="gap-2">
          <Text variant="row" numberOfLines={PREVIEW_LINES}>
            {post.body}
          </Text>
          <View className="flex-row items-center gap-1">
            <Icon name="chatbubble-outline" size={15} />
            <Text variant="detail" color="muted">
              {post.replyCount > 0
                ? t("circle.thread.count", { replies: post.replyCount })
                : t("circle.thread.reply")}
            </Text>
          </View>
        </Touchable>
      ) : (
        <Text
          selectable
          variant={post.parentId ? "body" : "row"}
          className={post.parentId ? "-mt-1 pl-[46px]" : ""}
        >
          {post.body}
        </Text>
      )}
    </Card>
  );
}

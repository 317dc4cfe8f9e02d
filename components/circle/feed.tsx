import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import type { FeedQuery, Post } from "@/api/contract/circle";
import { EmptyState } from "@/components/ui/states";
import { usePostPages, useRatings } from "@/hooks/use-member";

import { PostCard } from "./post-card";
import { PostList } from "./post-list";
import { RatingCard } from "./rating-card";
import { usePostMenu } from "./use-post-menu";

function openThread({ id }: Post) {
  router.push({ pathname: "/circle/[id]", params: { id } });
}

export function Feed({ collegeId, category }: Omit<FeedQuery, "cursor">) {
  const { t } = useTranslation();
  const pages = usePostPages(["feed", collegeId, category], (circle, cursor) =>
    circle.feed({ collegeId, category, cursor }),
  );
  const { data: ratings = [] } = useRatings(collegeId);
  const { openMenu, menu } = usePostMenu();
  const kind = category ? "reviews" : "posts";

  return (
    <>
      <PostList
        pages={pages}
        header={<RatingCard ratings={ratings} category={category} />}
        renderPost={(post) => (
          <PostCard post={post} onMenu={openMenu} onOpen={openThread} />
        )}
        empty={
          <EmptyState
            icon={category ? "star-outline" : "chatbubbles-outline"}
            title={t(`circle.empty.${kind}`)}
            hint={t(`circle.empty.${kind}Hint`)}
          />
        }
      />
      {menu}
    </>
  );
}

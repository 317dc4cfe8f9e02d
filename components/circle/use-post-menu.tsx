import { Fragment, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { Post } from "@/api/contract/circle";
import { MenuRow } from "@/components/ui/menu";
import { Sheet } from "@/components/ui/sheet";
import { Loading } from "@/components/ui/states";
import { useAccount } from "@/hooks/use-member";
import { useSheets } from "@/hooks/use-sheets";
import { showToast } from "@/services/toast";

import { CallFailure } from "./call-failure";
import { BlockSheet, DeleteSheet, EditSheet, ReportSheet } from "./post-sheets";

const ACTIONS = [
  {
    name: "edit",
    isForOwn: true,
    icon: "create",
    tone: "blue",
    ActionSheet: EditSheet,
  },
  {
    name: "delete",
    isForOwn: true,
    icon: "trash",
    tone: "red",
    ActionSheet: DeleteSheet,
  },
  {
    name: "report",
    isForOwn: false,
    icon: "flag",
    tone: "amber",
    ActionSheet: ReportSheet,
  },
  {
    name: "block",
    isForOwn: false,
    icon: "eye-off",
    tone: "purple",
    ActionSheet: BlockSheet,
  },
] as const;

type ActionName = (typeof ACTIONS)[number]["name"];

/** What can be done with a post or reply. Render `menu` once; `onGone` hears of a post that the user no longer sees. */
export function usePostMenu(onGone?: (post: Post) => void) {
  const { t } = useTranslation();
  const me = useAccount();
  // The post outlives the open sheet, which still shows it while it slides away.
  const [post, setPost] = useState<Post>();
  const { sheet, showSheet } = useSheets<ActionName | "menu">();

  function openMenu(chosen: Post) {
    setPost(chosen);
    showSheet("menu");
  }

  function finish(name: ActionName, done: Post) {
    sheet(name).onClose();
    showToast("success", t(`circle.${name}.done`));
    if (name === "delete" || name === "block") onGone?.(done);
  }

  const offered = ACTIONS.filter(
    ({ isForOwn }) => me.data && isForOwn === (me.data.id === post?.authorId),
  );

  const menu = post && (
    <Fragment key={post.id}>
      <Sheet {...sheet("menu")} title={post.authorName}>
        {me.isPending && <Loading />}
        {!me.data && <CallFailure error={me.error} onRetry={me.refetch} />}
        <View className="-mx-4">
          {offered.map(({ name, icon, tone }) => (
            <MenuRow
              key={name}
              icon={icon}
              tone={tone}
              label={t(`circle.${name}.title`)}
              onPress={() => showSheet(name)}
            />
          ))}
        </View>
      </Sheet>
      {offered.map(({ name, ActionSheet }) => (
        <ActionSheet
          key={name}
          {...sheet(name)}
          title={t(`circle.${name}.title`)}
          post={post}
          onDone={() => finish(name, post)}
        />
      ))}
    </Fragment>
  );

  return { openMenu, menu };
}

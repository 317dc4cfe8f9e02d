import { useState } from "react";
import { useTranslation } from "react-i18next";

import {
  type Post,
  REPORT_REASONS,
  type ReportReason,
} from "@/api/contract/circle";
import { MobileNotice } from "@/components/account/verify-mobile";
import { Chip, ChipGroup } from "@/components/ui/chip";
import type { SheetProps } from "@/components/ui/sheet";
import { useMemberMutation, useNeedsMobile } from "@/hooks/use-member";

import { ConfirmCall } from "./confirm-call";
import { DraftForm } from "./draft-form";
import { useDraft } from "./use-draft";

interface PostSheetProps extends Pick<
  SheetProps,
  "open" | "onClose" | "title"
> {
  post: Post;
  onDone: () => void;
}

export function EditSheet({ post, onDone, ...sheet }: PostSheetProps) {
  const { t } = useTranslation();
  const draft = useDraft(`edit:${post.id}`, post);
  const save = useMemberMutation(
    ({ circle }) =>
      circle
        .edit(post.id, { body: draft.fields.body, ...draft.review })
        .then(draft.drop),
    onDone,
  );
  return (
    <ConfirmCall
      {...sheet}
      confirmLabel={t("common.save")}
      disabled={!draft.isReady}
      call={save}
    >
      <DraftForm draft={draft} lines={5} isLocked={save.isPending} />
    </ConfirmCall>
  );
}

export function DeleteSheet({ post, onDone, ...sheet }: PostSheetProps) {
  const { t } = useTranslation();
  const remove = useMemberMutation(
    ({ circle }) => circle.remove(post.id),
    onDone,
  );
  return (
    <ConfirmCall
      {...sheet}
      destructive
      message={t(
        post.replyCount > 0
          ? "circle.delete.noteWithReplies"
          : "circle.delete.note",
      )}
      confirmLabel={t("circle.delete.confirm")}
      call={remove}
    />
  );
}

export function ReportSheet({ post, onDone, ...sheet }: PostSheetProps) {
  const { t } = useTranslation();
  const [reason, setReason] = useState<ReportReason>();
  const needsMobile = useNeedsMobile();
  const report = useMemberMutation(
    async ({ circle }) => reason && circle.report(post.id, reason),
    onDone,
  );
  return (
    <ConfirmCall
      {...sheet}
      message={t("circle.report.note")}
      confirmLabel={t("circle.report.confirm")}
      disabled={!reason || needsMobile}
      call={report}
    >
      <ChipGroup>
        {REPORT_REASONS.map((each) => (
          <Chip
            key={each}
            role="radio"
            label={t(`circle.report.reasons.${each}`)}
            selected={each === reason}
            onPress={() => setReason(each)}
          />
        ))}
      </ChipGroup>
      <MobileNotice />
    </ConfirmCall>
  );
}

export function BlockSheet({ post, onDone, ...sheet }: PostSheetProps) {
  const { t } = useTranslation();
  const block = useMemberMutation(
    ({ account }) => account.block(post.authorId),
    onDone,
  );
  return (
    <ConfirmCall
      {...sheet}
      destructive
      message={t("circle.block.note", { name: post.authorName })}
      confirmLabel={t("circle.block.confirm")}
      call={block}
    />
  );
}

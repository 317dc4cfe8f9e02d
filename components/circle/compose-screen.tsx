import { Redirect, router } from "expo-router";
import { useTranslation } from "react-i18next";

import type { ReviewCategory } from "@/api/contract/circle";
import { MobileNotice } from "@/components/account/verify-mobile";
import { Page } from "@/components/layout/page";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { Loaded } from "@/components/ui/states";
import { Text } from "@/components/ui/text";
import { useMemberMutation, useNeedsMobile } from "@/hooks/use-member";
import type { College } from "@/lib/admission/college";
import { showToast } from "@/services/toast";

import { CallFailure } from "./call-failure";
import { CategorySegments } from "./category-segments";
import { DraftForm } from "./draft-form";
import { EMPTY_DRAFT, useDraft } from "./use-draft";
import { usePlace } from "./use-place";

function Composer({
  college,
  category,
}: {
  college: College;
  category: ReviewCategory | null;
}) {
  const { t } = useTranslation();
  const draft = useDraft(`post:${college.id}`, { ...EMPTY_DRAFT, category });
  const canSend = !useNeedsMobile() && draft.isReady;

  const publish = useMemberMutation(
    ({ circle }) => {
      const post = {
        id: draft.id,
        collegeId: college.id,
        body: draft.fields.body,
      };
      return circle.post(
        draft.review
          ? { ...post, kind: "review", ...draft.review }
          : { ...post, kind: "post" },
      );
    },
    () => {
      draft.drop();
      showToast("success", t("circle.compose.done"));
    },
  );

  function send() {
    // Returns to a feed that has the new post in it.
    const params = {
      collegeId: college.id,
      category:
        category && category === draft.fields.category ? category : "all",
    };
    if (canSend)
      publish.mutate(undefined, {
        onSuccess: () => router.dismissTo({ pathname: "/circle", params }),
      });
  }

  return (
    <Page
      title={t(
        draft.fields.category
          ? "circle.compose.openReview"
          : "circle.compose.title",
      )}
      footer={
        <>
          <MobileNotice />
          <CallFailure error={publish.error} onRetry={send} />
          <Button
            large
            label={t("circle.compose.send")}
            disabled={!canSend}
            busy={publish.isPending}
            onPress={send}
          />
        </>
      }
    >
      <CategorySegments
        noneLabel={t("circle.post")}
        value={draft.fields.category}
        onChange={(chosen) => draft.change({ category: chosen ?? null })}
      />
      <Card className="gap-3">
        <DraftForm draft={draft} lines={7} isLocked={publish.isPending} />
      </Card>
      <Text variant="caption" color="muted" className="px-4">
        {t("circle.compose.note", { college: college.name })}
      </Text>
    </Page>
  );
}

export function ComposeScreen() {
  const { college, category = null } = usePlace();
  return (
    <Loaded query={college}>
      {(found) =>
        found ? (
          <Composer college={found} category={category} />
        ) : (
          <Redirect href="/circle" />
        )
      }
    </Loaded>
  );
}

import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { MobileNotice } from "@/components/account/verify-mobile";
import { Button } from "@/components/ui/button";
import { TextField } from "@/components/ui/text-field";
import { useMemberMutation, useNeedsMobile } from "@/hooks/use-member";
import { MAX_BODY } from "@/lib/circle/text";
import { showToast } from "@/services/toast";

import { CallFailure } from "./call-failure";
import { useDraft } from "./use-draft";
import { describeTextFault } from "./wording";

/** About what fits beside the button on a small phone. */
const ONE_LINE = /^.{0,10}$/;

export function ReplyBar({ postId }: { postId: string }) {
  const { t } = useTranslation();
  const draft = useDraft(`reply:${postId}`);
  const { body } = draft.fields;
  const canSend = !useNeedsMobile() && draft.isReady;
  const reply = useMemberMutation(
    ({ circle }) => circle.reply(postId, { id: draft.id, body }),
    () => {
      draft.drop();
      showToast("success", t("circle.thread.sent"));
    },
  );

  function send() {
    if (canSend) reply.mutate();
  }

  return (
    <>
      <MobileNotice />
      {body !== "" && <CallFailure error={reply.error} onRetry={send} />}
      <View className="flex-row items-end gap-2">
        <TextField
          multiline
          hideLabel
          lines={ONE_LINE.test(body) ? 1 : 3}
          label={t("circle.thread.write")}
          placeholder={t("circle.thread.write")}
          value={body}
          onChangeText={(text) => draft.change({ body: text })}
          readOnly={reply.isPending}
          error={describeTextFault(t, draft.bodyFault, MAX_BODY)}
          className="flex-1"
        />
        <Button
          label={t("circle.thread.send")}
          disabled={!canSend}
          busy={reply.isPending}
          onPress={send}
          className="mb-px"
        />
      </View>
    </>
  );
}

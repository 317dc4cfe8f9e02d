import { useMutation } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";

import { IconButton } from "@/components/ui/button";
import { useMemberRefresh } from "@/hooks/use-member";

/** For those who cannot pull a list down: in a browser, or with a screen reader. */
export function RefreshButton() {
  const { t } = useTranslation();
  const refresh = useMutation({ mutationFn: useMemberRefresh() });
  return (
    <IconButton
      icon="refresh"
      label={t("circle.refresh")}
      disabled={refresh.isPending}
      onPress={refresh.mutate}
    />
  );
}

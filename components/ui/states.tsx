import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, View } from "react-native";

import { useColors } from "@/hooks/use-theme";

import { Button } from "./button";
import { Icon, type IconName } from "./icon";
import { Text } from "./text";

interface EmptyStateProps {
  icon: IconName;
  title: string;
  /** What to do next. */
  hint: string;
  action?: { label: string; onPress: () => void };
}

export function EmptyState({ icon, title, hint, action }: EmptyStateProps) {
  return (
    <View className="min-h-[220px] items-center justify-center gap-3 p-6">
      <View className="h-14 w-14 items-center justify-center rounded-full bg-field">
        <Icon name={icon} size={26} />
      </View>
      <View className="gap-1">
        <Text variant="label" className="text-center">
          {title}
        </Text>
        <Text variant="detail" color="muted" className="text-center">
          {hint}
        </Text>
      </View>
      {action && <Button variant="tinted" {...action} className="min-w-28" />}
    </View>
  );
}

export function Loading() {
  const { t } = useTranslation();
  return (
    <View className="min-h-[220px] items-center justify-center">
      <ActivityIndicator
        aria-label={t("common.loading")}
        color={useColors()["blue-solid"]}
      />
    </View>
  );
}

interface NeedsNetworkProps {
  onRetry: () => void;
  /** A strip, for use beside a form or other content that stays. */
  inline?: boolean;
  hint?: string;
}

export function NeedsNetwork({ onRetry, inline, hint }: NeedsNetworkProps) {
  const { t } = useTranslation();
  const title = t("common.needsNetwork");
  const advice = hint ?? t("common.needsNetworkHint");
  const retry = { label: t("common.retry"), onPress: onRetry };
  if (!inline)
    return (
      <EmptyState
        icon="cloud-offline-outline"
        title={title}
        hint={advice}
        action={retry}
      />
    );
  return (
    <View
      role="alert"
      className="flex-row items-center gap-3 rounded-xl bg-field p-3"
    >
      <Icon name="cloud-offline-outline" size={22} />
      <View className="flex-1">
        <Text strong>{title}</Text>
        <Text variant="caption" color="muted">
          {advice}
        </Text>
      </View>
      <Button variant="tinted" {...retry} />
    </View>
  );
}

interface LoadedProps<Data> {
  query: { data: Data | undefined; isError: boolean; refetch: () => unknown };
  children: (data: Data) => ReactNode;
}

/** Draws a local query's data, or its loading or failed state. */
export function Loaded<Data>({ query, children }: LoadedProps<Data>) {
  const { t } = useTranslation();
  if (query.data !== undefined) return children(query.data);
  if (!query.isError) return <Loading />;
  return (
    <EmptyState
      icon="alert-circle-outline"
      title={t("common.loadFailed")}
      hint={t("common.loadFailedHint")}
      action={{ label: t("common.retry"), onPress: () => query.refetch() }}
    />
  );
}

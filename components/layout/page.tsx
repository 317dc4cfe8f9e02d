import { router } from "expo-router";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import {
  KeyboardAvoidingView,
  KeyboardStickyView,
} from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { IconButton } from "@/components/ui/button";
import { Text } from "@/components/ui/text";
import { CARET_CLEARANCE } from "@/constants/theme";

import { FormScroll } from "./form-scroll";

/** A page opened by a link has nothing behind it, so it goes home. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace("/");
}

interface PageProps {
  title: string;
  children: ReactNode;
  /** IconButtons at the header's end. */
  actions?: ReactNode;
  /** Pinned under the header. */
  top?: ReactNode;
  /** Pinned above the keyboard and the home bar. */
  footer?: ReactNode;
  /** Turn off when the child is a list that scrolls by itself; it then also sets its own padding. */
  scroll?: boolean;
  /** When this changes, the content starts again from its top. */
  scrollKey?: string;
  wide?: boolean;
  onBack?: () => void;
}

/** The frame of every screen that is pushed over the tabs. */
export function Page({
  title,
  children,
  actions,
  top,
  footer,
  scroll = true,
  scrollKey,
  wide,
  onBack = goBack,
}: PageProps) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  const column = `w-full self-center ${wide ? "max-w-wide" : "max-w-column"}`;

  return (
    <View
      role="main"
      className={`flex-1 ${footer ? "bg-bar" : "bg-page"}`}
      style={{ paddingBottom: insets.bottom }}
    >
      <View
        className="border-b border-field bg-bar"
        style={{ paddingTop: insets.top }}
      >
        <View className={`min-h-12 flex-row items-center px-1 ${column}`}>
          <View className="min-w-11 flex-1">
            <IconButton
              icon="chevron-back"
              size={24}
              label={t("common.back")}
              onPress={onBack}
            />
          </View>
          <Text
            role="heading"
            variant="heading"
            numberOfLines={1}
            maxFontSizeMultiplier={1.4}
            className={actions ? "max-w-[48%]" : "max-w-[72%]"}
          >
            {title}
          </Text>
          <View className="min-w-11 flex-1 flex-row items-center justify-end">
            {actions}
          </View>
        </View>
        {top && <View className={`gap-1 px-4 pb-2.5 ${column}`}>{top}</View>}
      </View>
      {/* A page with a list of its own shrinks for the keyboard. Any other scrolls the caret clear of it. */}
      <KeyboardAvoidingView
        enabled={!scroll}
        behavior="padding"
        automaticOffset
        style={{ flex: 1 }}
      >
        <View className="flex-1 bg-page">
          {scroll ? (
            <FormScroll
              key={scrollKey}
              tabIndex={0}
              keyboardShouldPersistTaps="handled"
              bottomOffset={footerHeight + CARET_CLEARANCE}
            >
              <View className={`gap-3 p-4 pb-8 ${column}`}>{children}</View>
            </FormScroll>
          ) : (
            <View className={`flex-1 ${column}`}>{children}</View>
          )}
        </View>
        {footer && (
          <KeyboardStickyView
            enabled={scroll}
            offset={{ opened: insets.bottom }}
          >
            <View
              className="border-t border-field bg-bar"
              onLayout={({ nativeEvent }) =>
                setFooterHeight(nativeEvent.layout.height)
              }
            >
              <View className={`gap-2 px-4 py-2.5 ${column}`}>{footer}</View>
            </View>
          </KeyboardStickyView>
        )}
      </KeyboardAvoidingView>
    </View>
  );
}

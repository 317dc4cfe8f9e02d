import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Toast, { type ToastConfigParams } from "react-native-toast-message";

import { Icon, type IconName } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import type { ColorName } from "@/constants/theme";

interface ToastCardProps {
  icon: IconName;
  color: ColorName;
  toast: ToastConfigParams<unknown>;
}

function ToastCard({ icon, color, toast }: ToastCardProps) {
  return (
    <View
      role="status"
      aria-hidden={!toast.isVisible}
      className="mx-6 flex-row items-center gap-2 rounded-2xl bg-main px-4 py-3"
    >
      <Icon name={icon} color={color} />
      <View className="shrink">
        <Text strong color="page">
          {toast.text1}
        </Text>
        {toast.text2 ? (
          <Text variant="caption" color="page">
            {toast.text2}
          </Text>
        ) : null}
      </View>
    </View>
  );
}

const CARDS = {
  success: (toast: ToastCardProps["toast"]) => (
    <ToastCard icon="checkmark-circle" color="green-solid" toast={toast} />
  ),
  error: (toast: ToastCardProps["toast"]) => (
    <ToastCard icon="alert-circle" color="red-solid" toast={toast} />
  ),
  info: (toast: ToastCardProps["toast"]) => (
    <ToastCard icon="information-circle" color="blue-solid" toast={toast} />
  ),
};

/** Clears the tab bar and pinned buttons. */
const LIFT = 88;

export function Toasts() {
  return (
    <Toast
      config={CARDS}
      position="bottom"
      bottomOffset={useSafeAreaInsets().bottom + LIFT}
    />
  );
}

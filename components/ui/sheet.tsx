import {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
  BottomSheetModal,
  BottomSheetScrollView,
} from "@gorhom/bottom-sheet";
import {
  createContext,
  type ReactNode,
  useEffect,
  useEffectEvent,
  useRef,
  useState,
} from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { COLORS, COLUMN_WIDTH } from "@/constants/theme";
import { useHardwareBack } from "@/hooks/use-hardware-back";
import { useScheme } from "@/hooks/use-theme";

import { IconButton } from "./button";
import { Text } from "./text";

export const InSheetContext = createContext(false);

export interface SheetProps {
  open: boolean;
  /** Called when the user drags it down, taps outside it or presses close. */
  onClose: () => void;
  title: string;
  children: ReactNode;
  /** A fixed tall sheet whose child scrolls by itself (a BottomSheetFlatList or BottomSheetScrollView). */
  tall?: boolean;
  /** Actions at the end; pinned in a tall sheet. */
  footer?: ReactNode;
}

const TALL = ["88%"];
const MOTION = { duration: 220 };

function Backdrop(props: BottomSheetBackdropProps) {
  const { t } = useTranslation();
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={0.45}
      accessibilityLabel={t("common.dismiss")}
    />
  );
}

function Background({ style }: BottomSheetBackgroundProps) {
  return (
    <View
      style={[
        style,
        {
          borderTopLeftRadius: 24,
          borderTopRightRadius: 24,
          backgroundColor: COLORS[useScheme()].card,
        },
      ]}
    />
  );
}

function Handle() {
  return (
    <View className="mb-1 mt-2 h-1 w-9 self-center rounded-full bg-line" />
  );
}

function PresentedSheet({
  open,
  onClose,
  onGone,
  title,
  children,
  tall,
  footer,
}: SheetProps & { onGone: () => void }) {
  const { t } = useTranslation();
  const modal = useRef<BottomSheetModal>(null);
  const closedByCaller = useRef(false);
  const [dismissed, setDismissed] = useState(false);
  const insets = useSafeAreaInsets();
  const { width } = useWindowDimensions();

  useHardwareBack(open, onClose);
  useEffect(() => {
    if (closedByCaller.current) return;
    Keyboard.dismiss();
    closedByCaller.current = !open;
    if (open) modal.current?.present();
    else modal.current?.dismiss();
  }, [open]);

  // The library keeps the first `onDismiss` that it is given, so the handlers are called from here.
  const finish = useEffectEvent(() => {
    if (!closedByCaller.current) onClose();
    onGone();
  });
  useEffect(() => {
    if (dismissed) finish();
  }, [dismissed]);

  const content = (
    <View
      role="dialog"
      aria-modal
      aria-label={title}
      className={tall ? "flex-1" : ""}
      style={{ paddingBottom: Math.max(insets.bottom, 16) }}
    >
      <View className="flex-row items-center pb-1 pl-5 pr-2">
        <Text role="heading" variant="heading" className="flex-1">
          {title}
        </Text>
        <IconButton
          icon="close"
          color="muted"
          label={t("common.close")}
          onPress={onClose}
        />
      </View>
      <InSheetContext value>
        <View className={`gap-3 px-5 ${tall ? "flex-1" : ""}`}>{children}</View>
        {footer && <View className="flex-row gap-3 px-5 pt-4">{footer}</View>}
      </InSheetContext>
    </View>
  );

  return (
    <BottomSheetModal
      ref={modal}
      onDismiss={() => setDismissed(true)}
      stackBehavior="push"
      snapPoints={tall ? TALL : undefined}
      enableDynamicSizing={!tall}
      topInset={insets.top + 24}
      animationConfigs={MOTION}
      keyboardBlurBehavior="restore"
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel={null}
      backdropComponent={Backdrop}
      backgroundComponent={Background}
      handleComponent={Handle}
      style={{ marginHorizontal: Math.max(0, (width - COLUMN_WIDTH) / 2) }}
    >
      {tall ? (
        content
      ) : (
        <BottomSheetScrollView keyboardShouldPersistTaps="handled">
          {content}
        </BottomSheetScrollView>
      )}
    </BottomSheetModal>
  );
}

/** A modal bottom sheet. It costs nothing until it opens. */
export function Sheet(props: SheetProps) {
  const [showing, setShowing] = useState({ count: 0, mounted: false });
  // Each showing is a new sheet, so one that is reopened while it slides away comes back.
  if (props.open && !showing.mounted)
    setShowing({ count: showing.count + 1, mounted: true });
  if (!showing.mounted) return null;
  return (
    <PresentedSheet
      key={showing.count}
      {...props}
      onGone={() => setShowing({ ...showing, mounted: false })}
    />
  );
}

import { use, useState } from "react";
import { useTranslation } from "react-i18next";
import { TextInput, type TextInputProps, View } from "react-native";

import { FONTS } from "@/constants/theme";
import { useColors } from "@/hooks/use-theme";

import { IconButton } from "./button";
import { Icon, type IconName } from "./icon";
import { InSheetContext } from "./sheet";
import { SheetInput } from "./sheet-input";
import { Text } from "./text";

interface TextFieldProps extends Omit<
  TextInputProps,
  "style" | "value" | "onChangeText"
> {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  /** The label is then only spoken. */
  hideLabel?: boolean;
  error?: string;
  hint?: string;
  icon?: IconName;
  /** A unit after the text, such as 分. */
  suffix?: string;
  clearable?: boolean;
  /** For the one number that a screen is about. */
  large?: boolean;
  /** For English prose: the system font, since the bundled one draws curly quotes a character wide. */
  latin?: boolean;
  /** With `multiline`, the height in lines. */
  lines?: number;
}

const LINE_HEIGHT = 24;
const PADDING = 9;

export function TextField({
  label,
  hideLabel,
  error,
  hint,
  icon,
  suffix,
  clearable,
  large,
  latin,
  lines = 4,
  className = "",
  onFocus,
  onBlur,
  ...input
}: TextFieldProps) {
  const { t } = useTranslation();
  const colors = useColors();
  const [focused, setFocused] = useState(false);
  const Input = use(InSheetContext) ? SheetInput : TextInput;
  const restingBorder = focused ? "border-blue-solid" : "border-transparent";
  const note = error ?? hint;

  return (
    <View className={`gap-1.5 ${className}`}>
      {!hideLabel && (
        <Text variant="detail" color="muted">
          {label}
        </Text>
      )}
      <View
        className={`flex-row items-center gap-2 rounded-xl border bg-field px-3 ${error ? "border-red-solid" : restingBorder}`}
      >
        {icon && <Icon name={icon} size={18} />}
        <Input
          aria-label={label}
          aria-invalid={Boolean(error)}
          placeholderTextColor={colors.muted}
          maxFontSizeMultiplier={2}
          onFocus={(event) => {
            setFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocused(false);
            onBlur?.(event);
          }}
          // The sheet's input takes no class names.
          style={[
            {
              flex: 1,
              minWidth: 0,
              minHeight: 44,
              paddingHorizontal: 0,
              paddingVertical: PADDING,
              color: colors.main,
              outlineWidth: 0,
              outlineStyle: "solid",
            },
            large
              ? { fontSize: 32, fontFamily: FONTS.strong }
              : {
                  fontSize: 16,
                  fontFamily: latin && input.value ? undefined : FONTS.regular,
                },
            input.multiline && {
              height: lines * LINE_HEIGHT + 2 * PADDING,
              lineHeight: LINE_HEIGHT,
              textAlignVertical: "top",
            },
          ]}
          {...input}
        />
        {suffix !== undefined && (
          <Text variant="row" color="muted">
            {suffix}
          </Text>
        )}
        {clearable && input.value !== "" && (
          <IconButton
            icon="close-circle"
            size={18}
            color="muted"
            label={t("common.clear")}
            onPress={() => input.onChangeText("")}
            className="-mr-3"
          />
        )}
      </View>
      {note ? (
        <Text
          variant="detail"
          color={error ? "red" : "muted"}
          role={error ? "alert" : undefined}
        >
          {note}
        </Text>
      ) : null}
    </View>
  );
}

/** A search box whose label is also its placeholder, unless one is given. */
export function SearchField(
  props: Omit<TextFieldProps, "icon" | "hideLabel" | "clearable">,
) {
  return (
    <TextField
      icon="search"
      hideLabel
      clearable
      placeholder={props.label}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      {...props}
    />
  );
}

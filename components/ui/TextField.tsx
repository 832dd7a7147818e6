import { useState, type ReactElement, type ReactNode, type Ref } from "react";
import { TextInput, View, type TextInputProps } from "react-native";
import { useAnnouncement } from "@/lib/accessibility";
import {
  createThemedStyles,
  fonts,
  radii,
  spacing,
  useColors,
} from "@/lib/theme";
import Text from "./Text";

interface TextFieldProps extends TextInputProps {
  label: string;
  /** Keeps the label for screen readers only. */
  isLabelHidden?: boolean;
  hint?: string;
  error?: string | null;
  leading?: ReactNode;
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

export default function TextField({
  label,
  isLabelHidden,
  hint,
  error,
  leading,
  trailing,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const [isFocused, setIsFocused] = useState(false);
  useAnnouncement(error);
  return (
    <View style={styles.field}>
      {!isLabelHidden && (
        <Text variant="label" aria-hidden>
          {label}
        </Text>
      )}
      <View
        style={[
          styles.frame,
          isFocused && styles.focused,
          error ? styles.invalid : null,
        ]}
      >
        {leading ? <View style={styles.leading}>{leading}</View> : null}
        <TextInput
          aria-label={label}
          accessibilityHint={error || hint}
          placeholderTextColor={colors.muted}
          maxFontSizeMultiplier={2}
          {...inputProps}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[
            styles.input,
            inputProps.multiline && styles.multiline,
            style,
          ]}
        />
        {trailing}
      </View>
      {error ? (
        <Text role="alert" variant="label" color="danger">
          {error}
        </Text>
      ) : null}
      {hint && !error ? (
        <Text variant="caption" color="muted">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  field: { gap: 6 },
  frame: {
    flexDirection: "row",
    alignItems: "center",
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    backgroundColor: colors.surface,
  },
  focused: {
    borderColor: colors.accent,
    boxShadow: `0 0 0 1px ${colors.accent}`,
  },
  invalid: { borderColor: colors.danger },
  leading: { paddingLeft: spacing.md },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 46,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    color: colors.text,
    fontFamily: fonts.regular,
    fontSize: 16,
    outlineStyle: "solid",
    outlineWidth: 0,
  },
  multiline: {
    minHeight: 88,
    paddingVertical: spacing.md,
    textAlignVertical: "top",
  },
}));

import { useState, type ReactElement } from "react";
import { StyleSheet, TextInput, View } from "react-native";
import Text from "@/components/ui/Text";
import { CODE_LENGTH, extractCode } from "@/lib/sign-in/validation";
import {
  createThemedStyles,
  MAX_FIXED_TEXT_SCALE,
  radii,
  spacing,
} from "@/lib/theme";

const LABEL = `${CODE_LENGTH}-digit code`;

interface CodeFieldProps {
  value: string;
  onChange(code: string): void;
  error?: string | null;
}

/** One text input, for paste and autofill, under a row of cells that displays its digits. */
export default function CodeField({
  value,
  onChange,
  error,
}: CodeFieldProps): ReactElement {
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  const activeIndex = isFocused
    ? Math.min(value.length, CODE_LENGTH - 1)
    : null;

  return (
    <View style={styles.field}>
      <Text variant="label" aria-hidden>
        {LABEL}
      </Text>
      <View>
        <TextInput
          aria-label={LABEL}
          value={value}
          onChangeText={(text) => onChange(extractCode(text))}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          inputMode="numeric"
          autoComplete="one-time-code"
          autoFocus
          caretHidden
          style={styles.input}
        />
        <View aria-hidden style={styles.cells}>
          {Array.from({ length: CODE_LENGTH }, (_, index) => (
            <View
              key={index}
              style={[
                styles.cell,
                error ? styles.invalid : null,
                index === activeIndex && styles.active,
              ]}
            >
              <Text
                variant="title"
                isTabular
                maxFontSizeMultiplier={MAX_FIXED_TEXT_SCALE}
              >
                {value[index]}
              </Text>
            </View>
          ))}
        </View>
      </View>
      {error ? (
        <Text role="alert" variant="label" color="danger">
          {error}
        </Text>
      ) : null}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  field: { gap: 6 },
  input: {
    height: 56,
    // With text this narrow, a tap on any cell puts the caret after the last digit.
    fontSize: 1,
    color: colors.text,
    outlineStyle: "solid",
    outlineWidth: 0,
  },
  cells: {
    ...StyleSheet.absoluteFill,
    flexDirection: "row",
    gap: spacing.sm,
    backgroundColor: colors.surface,
    pointerEvents: "none",
  },
  cell: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.inputBorder,
  },
  invalid: { borderColor: colors.danger },
  active: { borderWidth: 2, borderColor: colors.accent },
}));

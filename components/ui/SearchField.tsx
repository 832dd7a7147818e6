import type { ReactElement } from "react";
import { MAX_FIXED_TEXT_SCALE } from "@/lib/theme";
import Icon from "./Icon";
import IconButton from "./IconButton";
import TextField from "./TextField";

interface SearchFieldProps {
  label: string;
  value: string;
  onChangeText(value: string): void;
  autoFocus?: boolean;
}

export default function SearchField({
  label,
  value,
  onChangeText,
  autoFocus,
}: SearchFieldProps): ReactElement {
  return (
    <TextField
      label={label}
      isLabelHidden
      placeholder={label}
      value={value}
      onChangeText={onChangeText}
      autoFocus={autoFocus}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      maxFontSizeMultiplier={MAX_FIXED_TEXT_SCALE}
      leading={<Icon name="search" color="muted" />}
      trailing={
        value !== "" && (
          <IconButton
            icon="clear"
            label="Clear search"
            color="muted"
            isPlain
            onPress={() => onChangeText("")}
          />
        )
      }
    />
  );
}

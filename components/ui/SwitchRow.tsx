import type { ReactElement } from "react";
import { Switch } from "react-native";
import { spacing, useColors } from "@/lib/theme";
import ListRow, { type ListRowProps } from "./ListRow";

interface SwitchRowProps extends Pick<
  ListRowProps,
  "title" | "subtitle" | "leading" | "isDisabled"
> {
  value: boolean;
  onChange(value: boolean): void;
}

export default function SwitchRow({
  value,
  onChange,
  isDisabled,
  ...rowProps
}: SwitchRowProps): ReactElement {
  const colors = useColors();
  return (
    <ListRow
      {...rowProps}
      action={
        <Switch
          aria-label={rowProps.title}
          value={value}
          onValueChange={onChange}
          disabled={isDisabled}
          trackColor={{ false: colors.inputBorder, true: colors.accent }}
          thumbColor={colors.white}
          style={{ marginHorizontal: spacing.sm }}
        />
      }
    />
  );
}

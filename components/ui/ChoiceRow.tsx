import type { ReactElement } from "react";
import { View } from "react-native";
import { createThemedStyles, radii } from "@/lib/theme";
import Icon from "./Icon";
import ListRow, { type ListRowProps } from "./ListRow";

interface ChoiceRowProps extends Omit<ListRowProps, "trailing" | "role"> {
  role: "radio" | "checkbox";
  isSelected: boolean;
  onPress(): void;
}

export default function ChoiceRow({
  role,
  isSelected,
  ...rowProps
}: ChoiceRowProps): ReactElement {
  const styles = useStyles();
  return (
    <ListRow
      {...rowProps}
      role={role}
      aria-checked={isSelected}
      trailing={
        <View
          style={[
            styles.indicator,
            role === "radio" && styles.round,
            isSelected && styles.selected,
          ]}
        >
          {isSelected && <Icon name="check" color="onAccent" size={16} />}
        </View>
      }
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  indicator: {
    width: 24,
    height: 24,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: 7,
    borderWidth: 1.5,
    borderColor: colors.inputBorder,
  },
  round: { borderRadius: radii.pill },
  selected: { borderColor: colors.accent, backgroundColor: colors.accent },
}));

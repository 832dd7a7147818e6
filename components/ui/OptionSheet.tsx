import type { ReactElement } from "react";
import CardList from "./CardList";
import ChoiceRow from "./ChoiceRow";
import ScrollContent from "./ScrollContent";
import Sheet from "./Sheet";

interface OptionSheetProps<Value> {
  title: string;
  options: { value: Value; label: string; description?: string }[];
  value: Value;
  onChange(value: Value): void;
  onClose(): void;
}

/** Picks one option, then closes. */
export default function OptionSheet<Value extends string | number | null>({
  title,
  options,
  value,
  onChange,
  onClose,
}: OptionSheetProps<Value>): ReactElement {
  function selectOption(selectedValue: Value): void {
    onChange(selectedValue);
    onClose();
  }

  return (
    <Sheet title={title} onClose={onClose}>
      <ScrollContent>
        <CardList>
          {options.map((option) => (
            <ChoiceRow
              key={option.value}
              role="radio"
              title={option.label}
              subtitle={option.description}
              isSelected={option.value === value}
              onPress={() => selectOption(option.value)}
            />
          ))}
        </CardList>
      </ScrollContent>
    </Sheet>
  );
}

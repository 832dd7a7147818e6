import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import Chip from "@/components/ui/Chip";
import TextField from "@/components/ui/TextField";
import { findEarlierAnswers } from "@/lib/entries/earlier-answers";
import { useEntries, type Entry } from "@/lib/entries/queries";
import { MAX_FREE_TEXT_LENGTH } from "@/lib/limits";
import { spacing } from "@/lib/theme";

interface AnswerFieldProps {
  entry: Entry;
  question: Entry["section"]["questions"][number];
  value: string;
  isReadOnly: boolean;
  isFocused: boolean;
  onChange(answer: string): void;
}

/** A host question. Until it has a saved answer, it offers those given in other entries. */
export default function AnswerField({
  entry,
  question: { id, text, required },
  value,
  isReadOnly,
  isFocused,
  onChange,
}: AnswerFieldProps): ReactElement {
  const entries = useEntries().data ?? [];
  const suggestions =
    isReadOnly || entry.answers[id]
      ? []
      : findEarlierAnswers(entries, entry, text);

  return (
    <View>
      <TextField
        label={required ? text : `${text} (optional)`}
        value={value}
        onChangeText={onChange}
        readOnly={isReadOnly}
        // The keyboard would cover the suggestions.
        autoFocus={isFocused && suggestions.length === 0}
        maxLength={MAX_FREE_TEXT_LENGTH}
        multiline
      />
      {suggestions.length > 0 && (
        <View
          role="radiogroup"
          aria-label="Your earlier answers"
          style={styles.suggestions}
        >
          {suggestions.map((answer) => (
            <Chip
              key={answer}
              kind="radio"
              icon="history"
              label={answer}
              isSelected={answer === value}
              onPress={() => onChange(answer)}
            />
          ))}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  suggestions: {
    flexDirection: "row",
    flexWrap: "wrap",
    columnGap: spacing.sm,
    paddingTop: spacing.xs,
  },
});

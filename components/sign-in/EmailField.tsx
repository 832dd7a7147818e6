import type { ReactElement } from "react";
import type { TextInputProps } from "react-native";
import TextField from "@/components/ui/TextField";

export default function EmailField(
  props: TextInputProps & {
    label?: string;
    hint?: string;
    error: string | null;
  },
): ReactElement {
  return (
    <TextField
      label="Email"
      placeholder="you@example.com"
      inputMode="email"
      autoComplete="email"
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
    />
  );
}

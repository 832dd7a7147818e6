import { useState, type ReactElement, type Ref } from "react";
import type { TextInput, TextInputProps } from "react-native";
import IconButton from "@/components/ui/IconButton";
import TextField from "@/components/ui/TextField";
import {
  MAX_PASSWORD_LENGTH,
  MIN_PASSWORD_LENGTH,
} from "@/lib/sign-in/validation";

interface PasswordFieldProps extends TextInputProps {
  label: string;
  /** Asks the password manager for a new password, and states the rule. */
  isNew?: boolean;
  error?: string | null;
  ref?: Ref<TextInput>;
}

export default function PasswordField({
  isNew,
  ...props
}: PasswordFieldProps): ReactElement {
  const [isVisible, setIsVisible] = useState(false);
  return (
    <TextField
      secureTextEntry={!isVisible}
      autoComplete={isNew ? "new-password" : "current-password"}
      autoCapitalize="none"
      autoCorrect={false}
      maxLength={MAX_PASSWORD_LENGTH}
      enterKeyHint="done"
      hint={
        isNew
          ? `At least ${MIN_PASSWORD_LENGTH} characters. Try a short phrase.`
          : undefined
      }
      trailing={
        <IconButton
          icon={isVisible ? "hide" : "show"}
          label={`${isVisible ? "Hide" : "Show"} ${props.label.toLowerCase()}`}
          color="muted"
          isPlain
          onPress={() => setIsVisible(!isVisible)}
        />
      }
      {...props}
    />
  );
}

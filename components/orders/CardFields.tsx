import { useRef, type ReactElement } from "react";
import { StyleSheet, View, type TextInput } from "react-native";
import Card from "@/components/ui/Card";
import Icon from "@/components/ui/Icon";
import TextField from "@/components/ui/TextField";
import { useIsLargeText } from "@/lib/accessibility";
import {
  formatCardNumber,
  formatExpiry,
  formatSecurityCode,
  type CardFormErrors,
  type CardFormValues,
} from "@/lib/orders/card-form";
import { MAX_FIXED_TEXT_SCALE, spacing } from "@/lib/theme";

interface CardFieldsProps {
  values: CardFormValues;
  errors: CardFormErrors;
  onChange(changes: Partial<CardFormValues>): void;
}

export default function CardFields({
  values,
  errors,
  onChange,
}: CardFieldsProps): ReactElement {
  const securityCodeRef = useRef<TextInput>(null);
  const isLargeText = useIsLargeText();
  const fieldStyle = !isLargeText && styles.column;

  function changeExpiry(text: string): void {
    const expiry = formatExpiry(text);
    onChange({ expiry });
    // `07/20` can be the start of `07/2030`. A number pad has no Next key.
    if (/^\d\d\/(?!20)\d\d$/.test(expiry)) securityCodeRef.current?.focus();
  }

  return (
    <Card isPadded>
      <TextField
        label="Card number"
        value={values.number}
        onChangeText={(text) => onChange({ number: formatCardNumber(text) })}
        error={errors.number}
        leading={<Icon name="card" color="muted" />}
        inputMode="numeric"
        autoComplete="cc-number"
        maxFontSizeMultiplier={MAX_FIXED_TEXT_SCALE}
      />
      <View style={[styles.fields, !isLargeText && styles.row]}>
        <View style={fieldStyle}>
          <TextField
            label="Expiry date"
            placeholder="MM/YY"
            value={values.expiry}
            onChangeText={changeExpiry}
            error={errors.expiry}
            inputMode="numeric"
            autoComplete="cc-exp"
          />
        </View>
        <View style={fieldStyle}>
          <TextField
            ref={securityCodeRef}
            label="Security code"
            placeholder="CVC"
            value={values.securityCode}
            onChangeText={(text) =>
              onChange({ securityCode: formatSecurityCode(text) })
            }
            error={errors.securityCode}
            inputMode="numeric"
            autoComplete="cc-csc"
          />
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  fields: { gap: spacing.md },
  row: { flexDirection: "row" },
  column: { flex: 1 },
});

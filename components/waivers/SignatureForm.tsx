import { useState, type ReactElement } from "react";
import { Keyboard, View } from "react-native";
import ActionBar from "@/components/ui/ActionBar";
import Button from "@/components/ui/Button";
import ErrorNotice from "@/components/ui/ErrorNotice";
import ScrollContent from "@/components/ui/ScrollContent";
import Text from "@/components/ui/Text";
import TextField from "@/components/ui/TextField";
import { useAdapters } from "@/lib/adapters";
import { useIsOnline } from "@/lib/api/connectivity";
import { formatEntrants } from "@/lib/entries/labels";
import type { Entry } from "@/lib/entries/queries";
import { MAX_NAME_LENGTH } from "@/lib/limits";
import { useUser } from "@/lib/session/hooks";
import { createThemedStyles, radii, spacing } from "@/lib/theme";
import { useShowToast } from "@/lib/toast";
import { useSignWaiver } from "@/lib/waivers/mutations";
import { SIGNATURE_BACKGROUND_COLOR } from "@/lib/waivers/signature-pad";

interface SignatureFormProps {
  entry: Entry;
  text: string;
  onSigned(): void;
}

export default function SignatureForm({
  entry,
  text,
  onSigned,
}: SignatureFormProps): ReactElement {
  const styles = useStyles();
  const { SignaturePad } = useAdapters();
  const isOnline = useIsOnline();
  const showToast = useShowToast();
  const [signedName, setSignedName] = useState(
    useUser().data?.displayName ?? "",
  );
  const [imageDataUrl, setImageDataUrl] = useState<string | null>(null);
  const [padKey, setPadKey] = useState(0);
  const [isDrawing, setIsDrawing] = useState(false);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const signing = useSignWaiver(entry.id, () => {
    showToast({ message: "Waiver signed" });
    onSigned();
  });

  function handleDrawingChange(isStrokeActive: boolean): void {
    setIsDrawing(isStrokeActive);
    // Dismissing at the start of a stroke would move the pad under the finger.
    if (!isStrokeActive) Keyboard.dismiss();
  }

  function clearSignature(): void {
    setImageDataUrl(null);
    setPadKey(padKey + 1);
  }

  function submitSignature(): void {
    setHasSubmitted(true);
    if (signedName.trim() && imageDataUrl)
      signing.mutate({ signedName, imageDataUrl, text });
  }

  return (
    <>
      <ScrollContent scrollEnabled={!isDrawing}>
        <TextField
          label="Your full name"
          value={signedName}
          onChangeText={setSignedName}
          error={
            hasSubmitted && !signedName.trim() ? "Type your full name." : null
          }
          maxLength={MAX_NAME_LENGTH}
          autoComplete="name"
          autoCapitalize="words"
          autoCorrect={false}
          enterKeyHint="done"
        />
        <View>
          <View style={styles.padHeader}>
            <Text variant="label">Sign with your finger</Text>
            <Button
              label="Clear"
              accessibilityLabel="Clear signature"
              variant="plain"
              isCompact
              onPress={clearSignature}
            />
          </View>
          <View style={styles.pad}>
            <SignaturePad
              key={padKey}
              onDrawingChange={handleDrawingChange}
              onChange={setImageDataUrl}
            />
          </View>
        </View>
        {hasSubmitted && !imageDataUrl && (
          <Text role="alert" variant="label" color="danger">
            Draw your signature in the box.
          </Text>
        )}
        <Text variant="caption" color="muted">
          By signing, you agree to the waiver for {formatEntrants(entry)}. For
          anyone under 18, a parent or guardian signs.
        </Text>
        <ErrorNotice error={signing.error} />
      </ScrollContent>
      <ActionBar>
        <Button
          label="Agree and sign"
          isLoading={signing.isPending}
          disabledReason={isOnline ? null : "You’re offline. Connect to sign."}
          onPress={submitSignature}
        />
      </ActionBar>
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  padHeader: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    marginRight: -spacing.md,
  },
  pad: {
    height: 200,
    overflow: "hidden",
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    backgroundColor: SIGNATURE_BACKGROUND_COLOR,
  },
}));

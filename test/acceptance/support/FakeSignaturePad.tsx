import { readFileSync } from "node:fs";
import { Pressable } from "react-native";
import type { SignaturePadProps } from "@/lib/waivers/signature-pad";
import { getUploadFixturePath } from "../../support/upload-fixtures";

/** One press stands for a drawn signature. */
export default function FakeSignaturePad({ onChange }: SignaturePadProps) {
  function drawSignature() {
    const image = readFileSync(
      getUploadFixturePath("documents/signature.png"),
      "base64",
    );
    onChange(`data:image/png;base64,${image}`);
  }
  return (
    <Pressable
      role="button"
      aria-label="Draw a signature"
      onPress={drawSignature}
    />
  );
}

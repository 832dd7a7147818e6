import { useRef, type ReactElement } from "react";
import SignatureCanvas, {
  type SignatureViewRef,
} from "react-native-signature-canvas";
import {
  SIGNATURE_BACKGROUND_COLOR,
  SIGNATURE_INK_COLOR,
  type SignaturePadProps,
} from "@/lib/waivers/signature-pad";

/** Removes the library's frame and buttons; the screen draws its own. */
const WEB_STYLE = `
  .m-signature-pad, .m-signature-pad--body, .m-signature-pad--body canvas {
    border: 0; border-radius: 0; box-shadow: none; bottom: 0;
  }
  .m-signature-pad--footer { display: none; }`;

export default function SignaturePad({
  onDrawingChange,
  onChange,
}: SignaturePadProps): ReactElement {
  const canvasRef = useRef<SignatureViewRef>(null);

  function handleStrokeEnd(): void {
    onDrawingChange(false);
    // The image arrives later, through onOK.
    canvasRef.current?.readSignature();
  }

  return (
    <SignatureCanvas
      ref={canvasRef}
      imageType="image/png"
      penColor={SIGNATURE_INK_COLOR}
      backgroundColor={SIGNATURE_BACKGROUND_COLOR}
      webStyle={WEB_STYLE}
      nestedScrollEnabled
      onBegin={() => onDrawingChange(true)}
      onEnd={handleStrokeEnd}
      onOK={onChange}
    />
  );
}

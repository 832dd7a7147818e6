import type { PointerEvent, ReactElement } from "react";
import {
  SIGNATURE_BACKGROUND_COLOR,
  SIGNATURE_INK_COLOR,
  type SignaturePadProps,
} from "@/lib/waivers/signature-pad";

const CANVAS_WIDTH = 720;
const CANVAS_HEIGHT = 400;

type CanvasEvent = PointerEvent<HTMLCanvasElement>;

export default function BrowserSignaturePad({
  onDrawingChange,
  onChange,
}: SignaturePadProps): ReactElement {
  function startStroke({
    currentTarget: canvas,
    pointerId,
  }: CanvasEvent): void {
    canvas.setPointerCapture(pointerId);
    canvas.getContext("2d")?.beginPath();
    onDrawingChange(true);
  }

  function endStroke({ currentTarget: canvas }: CanvasEvent): void {
    onDrawingChange(false);
    onChange(canvas.toDataURL());
  }

  return (
    <canvas
      ref={paintBackground}
      width={CANVAS_WIDTH}
      height={CANVAS_HEIGHT}
      style={{ width: "100%", height: "100%", touchAction: "none" }}
      onPointerDown={startStroke}
      onPointerMove={extendStroke}
      onPointerUp={endStroke}
    />
  );
}

function paintBackground(canvas: HTMLCanvasElement | null): void {
  const context = canvas?.getContext("2d");
  if (!context) return;
  context.fillStyle = SIGNATURE_BACKGROUND_COLOR;
  context.fillRect(0, 0, CANVAS_WIDTH, CANVAS_HEIGHT);
  context.strokeStyle = SIGNATURE_INK_COLOR;
  context.lineWidth = 5;
  context.lineJoin = "round";
}

function extendStroke({
  currentTarget: canvas,
  pointerId,
  nativeEvent,
}: CanvasEvent): void {
  const context = canvas.getContext("2d");
  if (!context || !canvas.hasPointerCapture(pointerId)) return;
  context.lineTo(
    (nativeEvent.offsetX * CANVAS_WIDTH) / canvas.clientWidth,
    (nativeEvent.offsetY * CANVAS_HEIGHT) / canvas.clientHeight,
  );
  context.stroke();
}

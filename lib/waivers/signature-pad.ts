/** The pad draws dark ink on white in both colour schemes, because the host reads the image. */
export const SIGNATURE_INK_COLOR = "#182334";
export const SIGNATURE_BACKGROUND_COLOR = "#ffffff";

/** The pad fills its parent. Remount it to clear it. */
export interface SignaturePadProps {
  /** Disable any scrolling parent while this is true, or it takes over the stroke. */
  onDrawingChange(isDrawing: boolean): void;
  /** Called after each stroke, with the whole signature as a PNG data URL. */
  onChange(dataUrl: string): void;
}

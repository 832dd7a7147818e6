export default function BrowserSignaturePad(): null {
  return null;
}

export default function FakeSignaturePad(): null {
  return null;
}

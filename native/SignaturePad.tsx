export default function SignaturePad(): null {
  return null;
}

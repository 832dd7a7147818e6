export type SignaturePadProps = object;

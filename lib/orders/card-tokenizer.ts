export type CardTokenizer = object;

export type AudioAdapter = object;

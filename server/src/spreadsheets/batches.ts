import { setImmediate } from "node:timers/promises";

export const ROWS_PER_BATCH = 1000;

/** Yields to the event loop, so that a large sheet does not stall other requests. */
export async function mapInBatches<Input, Output>(
  inputs: Input[],
  transform: (input: Input) => Output,
): Promise<Output[]> {
  const outputs: Output[] = [];
  for (let start = 0; start < inputs.length; start += ROWS_PER_BATCH) {
    await setImmediate();
    outputs.push(...inputs.slice(start, start + ROWS_PER_BATCH).map(transform));
  }
  return outputs;
}

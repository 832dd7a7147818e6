export function createFakeBrightness(): object {
  return {};
}

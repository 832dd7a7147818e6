export function createBrightness(): object {
  return {};
}

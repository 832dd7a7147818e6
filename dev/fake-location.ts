export function createFakeLocation(): object {
  return {};
}

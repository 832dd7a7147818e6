export function createLocation(): object {
  return {};
}

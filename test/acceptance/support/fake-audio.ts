export function createFakeAudio(): object {
  return {};
}

export function createAudio(): object {
  return {};
}

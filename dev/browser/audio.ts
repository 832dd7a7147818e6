export function createBrowserAudio(): object {
  return {};
}

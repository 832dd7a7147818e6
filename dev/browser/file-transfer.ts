export function createBrowserFileTransfer(): object {
  return {};
}

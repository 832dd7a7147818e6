export function createFileTransfer(): object {
  return {};
}

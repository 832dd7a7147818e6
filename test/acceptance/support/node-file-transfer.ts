export function createNodeFileTransfer(): object {
  return {};
}

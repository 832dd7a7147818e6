export function createFakeCardTokenizer(): object {
  return {};
}

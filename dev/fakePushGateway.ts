export function createFakePushGateway(): object {
  return {};
}

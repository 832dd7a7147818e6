export function createPushGateway(): object {
  return {};
}

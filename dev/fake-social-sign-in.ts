export function createFakeSocialSignIn(): object {
  return {};
}

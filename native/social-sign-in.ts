export function createSocialSignIn(): object {
  return {};
}

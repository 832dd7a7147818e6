export function useAttentionCount(): number {
  return 0;
}

export function useFileCleanup(): void {}

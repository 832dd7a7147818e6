export { default as ErrorBoundary } from "@/components/shell/ErrorScreen";
export { default } from "@/components/shell/RootLayout";

export const unstable_settings = { anchor: "(tabs)" };

export { default } from "@/components/alerts/AlertSetupScreen";

export { default } from "@/components/profiles/ProfileScreen";

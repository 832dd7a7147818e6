export { default } from "@/components/profiles/ProfilesScreen";

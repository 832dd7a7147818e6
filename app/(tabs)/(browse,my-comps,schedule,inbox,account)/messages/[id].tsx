export { default } from "@/components/inbox/MessageScreen";

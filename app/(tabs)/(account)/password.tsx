export { default } from "@/components/account/PasswordScreen";

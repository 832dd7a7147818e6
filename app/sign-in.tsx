export { default } from "@/components/sign-in/SignInScreen";

export { default } from "@/components/account/DeleteAccountScreen";

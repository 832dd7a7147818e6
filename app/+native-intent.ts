export { addTabToLink as redirectSystemPath } from "@/lib/deep-links";

export { default } from "@/components/my-comps/MyCompsScreen";

export { default } from "@/components/my-comps/MyEntriesScreen";

export { default } from "@/components/entry/EntryScreen";

export { default } from "@/components/results/EntryResultScreen";

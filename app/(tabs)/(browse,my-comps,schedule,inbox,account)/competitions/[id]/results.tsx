export { default } from "@/components/results/PlacingsScreen";

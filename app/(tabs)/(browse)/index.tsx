export { default } from "@/components/browse/BrowseScreen";

// The path of a shared link. It is in the Browse tab only, so that Back leads there.
export { default } from "@/components/competition/CompetitionScreen";

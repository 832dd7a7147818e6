export { default } from "@/components/schedule/CompetitionScheduleScreen";

export { default } from "@/components/schedule/ScheduleScreen";

import type { Href } from "expo-router";
import type { Schemas } from "@/lib/api/types";

export function getSubjectLink({ target, competitionId }: Schemas["Message"]): {
  label: string;
  href: Href;
} {
  switch (target.kind) {
    case "competition":
      return { label: "View competition", href: `/competitions/${target.id}` };
    case "entry":
      return { label: "View entry", href: `/entries/${target.id}` };
    case "order":
      return { label: "View order", href: `/orders/${target.id}` };
    case "schedule":
      return {
        label: "View schedule",
        href: `/competitions/${target.id}/schedule`,
      };
    case "schedule_item":
      return {
        label: "View in schedule",
        href: `/competitions/${competitionId}/schedule?itemId=${target.id}`,
      };
    case "results":
      return {
        label: "View results",
        href: `/competitions/${target.id}/results`,
      };
    case "entry_result":
      return { label: "View results", href: `/entries/${target.id}/results` };
  }
}

import type { Schemas } from "@/lib/api/types";
import type { Schedule } from "./items";

// Items keep their index and, unless changed, their identity, so that only changed rows render again.

export function applyItemUpdate(
  schedule: Schedule,
  { revision, ...updatedItem }: Schemas["ScheduleUpdateEvent"],
): Schedule {
  return {
    revision,
    items: schedule.items.map((item) =>
      item.id === updatedItem.id ? updatedItem : item,
    ),
  };
}

export function applyBulkUpdate(
  schedule: Schedule,
  { revision, items }: Schemas["ScheduleBulkUpdateEvent"],
): Schedule {
  const starts = new Map(
    items.map(({ id, currentStart }) => [id, currentStart]),
  );
  return {
    revision,
    items: schedule.items.map((item) => {
      const currentStart = starts.get(item.id);
      return currentStart === undefined ? item : { ...item, currentStart };
    }),
  };
}

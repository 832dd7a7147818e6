import { z } from "zod";
import { idSchema, instantSchema } from "../http/fields.ts";
import { scheduleItemSchema } from "./schemas.ts";

export const scheduleUpdateEventSchema = z
  .object({ ...scheduleItemSchema.shape, revision: z.int() })
  .meta({
    id: "ScheduleUpdateEvent",
    description: "Payload of the schedule:update socket event",
  });

export const scheduleBulkUpdateEventSchema = z
  .object({
    competitionId: idSchema,
    revision: z.int(),
    items: z.array(z.object({ id: idSchema, currentStart: instantSchema })),
  })
  .meta({
    id: "ScheduleBulkUpdateEvent",
    description: "Payload of the schedule:bulk-update socket event",
  });
export type ScheduleBulkUpdateEvent = z.infer<
  typeof scheduleBulkUpdateEventSchema
>;

const scheduleRevisionEventSchema = z
  .object({ competitionId: idSchema, revision: z.int() })
  .meta({
    id: "ScheduleRevisionEvent",
    description:
      "Payload of the schedule:invalidate and schedule:heartbeat socket events",
  });
export type ScheduleRevisionEvent = z.infer<typeof scheduleRevisionEventSchema>;

export const eventSchemas: z.ZodType[] = [
  scheduleUpdateEventSchema,
  scheduleBulkUpdateEventSchema,
  scheduleRevisionEventSchema,
];

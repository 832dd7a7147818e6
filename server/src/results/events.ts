import { z } from "zod";
import { idSchema } from "../http/fields.ts";

const resultsReleasedEventSchema = z
  .object({ competitionId: idSchema, sectionIds: z.array(idSchema) })
  .meta({
    id: "ResultsReleasedEvent",
    description:
      "Payload of the results:released socket event, sent on a release and on a correction",
  });
export type ResultsReleasedEvent = z.infer<typeof resultsReleasedEventSchema>;

export const eventSchemas: z.ZodType[] = [resultsReleasedEventSchema];

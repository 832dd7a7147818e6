import { z } from "zod";

const userResourceSchema = z
  .enum([
    "entries",
    "orders",
    "tickets",
    "messages",
    "notifications",
    "results",
    "profiles",
    "favourites",
    "account",
  ])
  .meta({ id: "UserResource" });
export type UserResource = z.infer<typeof userResourceSchema>;

export const userInvalidateEventSchema = z
  .object({ resources: z.array(userResourceSchema) })
  .meta({
    id: "UserInvalidateEvent",
    description: "Payload of the user:invalidate socket event",
  });

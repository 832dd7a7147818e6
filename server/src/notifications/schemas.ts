import { z } from "zod";
import {
  createOptionalField,
  freeTextSchema,
  idSchema,
  instantSchema,
  nameSchema,
} from "../http/fields.ts";

/** The types whose channels the user chooses. */
export const notificationTypeSchema = z
  .enum([
    "host_message",
    "entries_open",
    "schedule_out",
    "results_in",
    "on_stage",
    "new_comp",
  ])
  .meta({ id: "NotificationType" });
export type NotificationType = z.infer<typeof notificationTypeSchema>;

const messageTypeSchema = z
  .enum([
    ...notificationTypeSchema.options,
    "waitlist_invite",
    "invoice",
    "payment",
    "waiver_mail",
  ])
  .meta({ id: "MessageType" });
export type MessageType = z.infer<typeof messageTypeSchema>;

const messageTargetSchema = z
  .object({
    kind: z.enum([
      "competition",
      "entry",
      "order",
      "schedule",
      "schedule_item",
      "results",
      "entry_result",
    ]),
    id: idSchema.meta({
      description:
        "A competition id for schedule and results, and an entry id for entry_result",
    }),
  })
  .meta({ id: "MessageTarget" });
export type MessageTarget = z.infer<typeof messageTargetSchema>;

export const messageSchema = z
  .object({
    id: idSchema,
    userId: idSchema,
    type: messageTypeSchema,
    competitionId: idSchema.nullable(),
    competitionName: z.string().nullable(),
    hostName: z.string().nullable(),
    title: z.string(),
    body: z.string(),
    target: messageTargetSchema,
    sentAt: instantSchema,
    read: z.boolean(),
    mailFailure: z.enum(["retrying", "failed"]).nullable().meta({
      description: "Null unless the message's email could not be sent",
    }),
  })
  .meta({ id: "Message" });
export type Message = z.infer<typeof messageSchema>;

export const pushFeedSchema = z
  .object({
    items: z.array(messageSchema),
    cursor: z.string().meta({ description: "The next request's after" }),
  })
  .meta({ id: "PushFeed" });
export type PushFeed = z.infer<typeof pushFeedSchema>;

export const channelsSchema = z.object({
  push: z.boolean(),
  email: z.boolean(),
  inApp: z.boolean(),
});
export type Channels = z.infer<typeof channelsSchema>;

export const preferenceSchema = channelsSchema
  .extend({ type: notificationTypeSchema })
  .meta({ id: "NotificationPreference" });
export type Preference = z.infer<typeof preferenceSchema>;

export const hostMessageInputSchema = z.object({
  title: nameSchema,
  body: freeTextSchema.min(1),
  sectionId: createOptionalField(idSchema).meta({
    description: "Null addresses the entrants of every section",
  }),
});
export type HostMessageInput = z.infer<typeof hostMessageInputSchema>;

export const hostMessageSchema = z
  .object({
    id: idSchema,
    competitionId: idSchema,
    sectionId: idSchema.nullable(),
    title: z.string(),
    body: z.string(),
    recipientCount: z.int(),
    sentAt: instantSchema,
  })
  .meta({ id: "HostMessage" });
export type HostMessage = z.infer<typeof hostMessageSchema>;

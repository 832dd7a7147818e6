import { z } from "zod";
import { idSchema } from "../http/fields.ts";

export const favouriteTargetSchema = z.object({
  targetType: z
    .enum(["competition", "section", "break", "competitor"])
    .meta({ id: "FavouriteTargetType" }),
  targetId: idSchema,
});
export type FavouriteTarget = z.infer<typeof favouriteTargetSchema>;

export const favouriteInputSchema = z.object({ competitionId: idSchema });

export const favouriteSchema = favouriteTargetSchema
  .extend(favouriteInputSchema.shape)
  .meta({ id: "Favourite" });
export type Favourite = z.infer<typeof favouriteSchema>;

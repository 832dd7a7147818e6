import { z } from "zod";
import {
  countrySchema,
  createOptionalField,
  nameSchema,
} from "../http/fields.ts";

const MAX_REGION_COUNT = 100;
const MAX_RADIUS_KM = 2000;

const alertModeSchema = z
  .enum(["country", "regions", "radius"])
  .meta({ id: "AlertMode" });

export const alertAreaInputSchema = z
  .object({
    enabled: z.boolean(),
    mode: alertModeSchema,
    country: countrySchema,
    regions: z.array(nameSchema).max(MAX_REGION_COUNT).default([]),
    radiusKm: createOptionalField(z.number().positive().max(MAX_RADIUS_KM)),
    centerLat: createOptionalField(z.number().min(-90).max(90)),
    centerLng: createOptionalField(z.number().min(-180).max(180)),
  })
  .refine(
    (area) =>
      !area.enabled || area.mode !== "regions" || area.regions.length > 0,
    { path: ["regions"], message: "Must not be empty when mode is regions" },
  )
  .refine(
    (area) =>
      !area.enabled ||
      area.mode !== "radius" ||
      ![area.radiusKm, area.centerLat, area.centerLng].includes(null),
    "radiusKm, centerLat and centerLng are required when mode is radius",
  );

export const alertAreaSchema = z
  .object({
    enabled: z.boolean(),
    mode: alertModeSchema,
    country: countrySchema,
    regions: z.array(z.string()),
    radiusKm: z.number().nullable(),
    centerLat: z.number().nullable(),
    centerLng: z.number().nullable(),
  })
  .meta({ id: "AlertArea" });
export type AlertArea = z.infer<typeof alertAreaSchema>;

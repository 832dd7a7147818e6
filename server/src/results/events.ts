import type { z } from "zod";

export const eventSchemas: z.ZodType[] = [];

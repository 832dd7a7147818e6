import { z } from "zod";

export const CONTENT_TYPE_BY_FORMAT = {
  csv: "text/csv",
  xlsx: "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet",
};

export const exportQuerySchema = z.object({
  format: z.enum(["csv", "xlsx"]).default("csv"),
});

const sheetRecordSchema = z
  .record(z.string(), z.union([z.string(), z.number()]).nullable())
  .meta({ id: "SheetRecord", description: "Cell values by column name" });
export type SheetRecord = z.infer<typeof sheetRecordSchema>;

export const importReportSchema = z
  .object({
    dryRun: z.boolean(),
    added: z.array(sheetRecordSchema),
    changed: z
      .array(z.object({ before: sheetRecordSchema, after: sheetRecordSchema }))
      .meta({ description: "before holds only the cells that differ" }),
    removed: z.array(sheetRecordSchema),
    unchangedCount: z.int(),
    ignoredColumns: z.array(z.string()),
    skippedRows: z
      .array(z.int())
      .meta({ description: "Schedule rows without a date and a time" }),
  })
  .meta({ id: "ImportReport" });
export type ImportReport = z.infer<typeof importReportSchema>;

export interface Sheet {
  columns: string[];
  records: SheetRecord[];
}

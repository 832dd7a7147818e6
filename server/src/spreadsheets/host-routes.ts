import { pipeline } from "node:stream/promises";
import express from "express";
import { dryRunQuerySchema } from "../common/replacement.ts";
import type { Competition } from "../competitions/schemas.ts";
import { getHostCompetition } from "../competitions/service.ts";
import type { Context } from "../context.ts";
import { idParamsSchema } from "../http/fields.ts";
import { defineRoute, type Route } from "../http/route.ts";
import { writeCsv } from "./csv.ts";
import { exportEntries, exportPayments } from "./entry-sheet.ts";
import { createMusicArchive } from "./music-archive.ts";
import { exportResults, importResults } from "./result-sheet.ts";
import { exportSchedule, importSchedule } from "./schedule-sheet.ts";
import {
  CONTENT_TYPE_BY_FORMAT,
  exportQuerySchema,
  importReportSchema,
  type Sheet,
} from "./schemas.ts";
import { exportSections, importSections } from "./section-sheet.ts";
import { writeWorkbook } from "./workbook.ts";

const SHEET_CONTENT = { contentTypes: Object.values(CONTENT_TYPE_BY_FORMAT) };

/** The format comes from the bytes, because clients label spreadsheets in many ways. */
const readSheetBody = express.raw({ type: () => true, limit: "30mb" });

function defineImportRoute(
  sheetName: string,
  summary: string,
  importSheet: typeof importSections,
): Route {
  return defineRoute({
    operationId: `import${sheetName}`,
    summary,
    method: "post",
    path: `/host/competitions/:id/${sheetName.toLowerCase()}/import`,
    security: "hostKey",
    params: idParamsSchema,
    query: dryRunQuerySchema,
    rawBody: SHEET_CONTENT,
    response: importReportSchema,
    createMiddleware: () => [readSheetBody],
    handler: (context, { hostId, params, query, request }) =>
      importSheet(
        context,
        getHostCompetition(context, hostId, params.id),
        request.body ?? Buffer.alloc(0),
        query.dryRun,
      ),
  });
}

function defineExportRoute(
  sheetName: string,
  summary: string,
  exportSheet: (
    context: Context,
    competition: Competition,
  ) => Sheet | Promise<Sheet>,
): Route {
  return defineRoute({
    operationId: `export${sheetName}`,
    summary,
    method: "get",
    path: `/host/competitions/:id/${sheetName.toLowerCase()}/export`,
    security: "hostKey",
    params: idParamsSchema,
    query: exportQuerySchema,
    response: SHEET_CONTENT,
    async handler(context, { hostId, params, query, response }) {
      const sheet = await exportSheet(
        context,
        getHostCompetition(context, hostId, params.id),
      );
      const content =
        query.format === "csv"
          ? writeCsv(sheet)
          : await writeWorkbook(sheet, sheetName);
      response
        .attachment(`${sheetName.toLowerCase()}.${query.format}`)
        .send(content);
    },
  });
}

export const routes: Route[] = [
  defineImportRoute(
    "Sections",
    "Replace the sections from a spreadsheet",
    importSections,
  ),
  defineImportRoute(
    "Schedule",
    "Replace the schedule from a spreadsheet",
    importSchedule,
  ),
  defineImportRoute(
    "Results",
    "Replace the results of the sections in a spreadsheet",
    importResults,
  ),
  defineExportRoute(
    "Sections",
    "Download the sections in the import layout",
    exportSections,
  ),
  defineExportRoute(
    "Schedule",
    "Download the schedule and the unscheduled entries in the import layout",
    exportSchedule,
  ),
  defineExportRoute(
    "Results",
    "Download each entry's result in the import layout",
    exportResults,
  ),
  defineExportRoute(
    "Entries",
    "Download the entries with their answers",
    exportEntries,
  ),
  defineExportRoute(
    "Payments",
    "Download the orders with what is paid and owed",
    exportPayments,
  ),
  defineRoute({
    operationId: "exportMusic",
    summary:
      "Download the music in running order, with a list of what is missing",
    method: "get",
    path: "/host/competitions/:id/music/export",
    security: "hostKey",
    params: idParamsSchema,
    response: { contentTypes: ["application/zip"] },
    async handler(context, { hostId, params, response }) {
      const archive = createMusicArchive(
        context,
        getHostCompetition(context, hostId, params.id),
      );
      try {
        await pipeline(archive, response.attachment("music.zip"));
      } catch (error) {
        const isCancelled =
          (error as NodeJS.ErrnoException).code ===
          "ERR_STREAM_PREMATURE_CLOSE";
        if (!isCancelled) throw error;
      }
    },
  }),
];

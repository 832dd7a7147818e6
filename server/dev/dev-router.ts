import { Eta } from "eta";
import express, { type Router } from "express";
import { z } from "zod";
import type { Context } from "../src/context.ts";
import { parseInput } from "../src/http/errors.ts";
import type { AdjustableClock } from "./adjustable-clock.ts";
import type { SmtpInbox } from "./smtp-inbox.ts";

const eta = new Eta({ views: import.meta.dirname });
const mailQuerySchema = z.object({ to: z.string().optional() });
const clockBodySchema = z.object({ advanceMinutes: z.number() });
const refusalBodySchema = z.object({
  responseCode: z.int().min(400).max(599).nullable(),
});

export function createDevRouter(
  context: Context,
  clock: AdjustableClock,
  inbox: SmtpInbox,
): Router {
  const router = express.Router();
  router.use(express.json());

  router.get("/mail.json", (request, response) => {
    const receivedMail = inbox.listMail(
      parseInput(mailQuerySchema, request.query).to,
    );
    response.json({
      items: receivedMail.map(({ to, subject, text, html }) => ({
        to,
        subject,
        text,
        html,
      })),
    });
  });

  router.get("/mail", (request, response) => {
    const items = inbox.listMail(parseInput(mailQuerySchema, request.query).to);
    response.send(eta.render("mail-page", { items }));
  });

  router.put("/mail/refusal", (request, response) => {
    inbox.setRefusal(parseInput(refusalBodySchema, request.body).responseCode);
    response.status(204).end();
  });

  router.post("/clock", async (request, response) => {
    clock.advance(parseInput(clockBodySchema, request.body).advanceMinutes);
    await context.jobRunner.runAllJobs();
    response.json({ now: clock.now().toISOString() });
  });

  return router;
}

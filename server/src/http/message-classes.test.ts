import { expect, test } from "vitest";
import express from "express";
import { createMessageClasses } from "./message-classes.ts";

test("Node builds messages on the prototypes that Express assigns", () => {
  const app = express();

  const { IncomingMessage, ServerResponse } = createMessageClasses(app);

  expect(IncomingMessage.prototype).toBe(app.request);
  expect(ServerResponse.prototype).toBe(app.response);
});

import { writeFileSync } from "node:fs";
import { describeApi } from "../src/app.ts";

writeFileSync(
  new URL("../openapi.json", import.meta.url),
  `${JSON.stringify(describeApi(), null, 2)}\n`,
);

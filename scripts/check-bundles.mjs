// Exports the production entry for iOS and Android, then checks each Hermes bundle.
import { execFileSync } from "node:child_process";
import { readFileSync, statSync } from "node:fs";
import path from "node:path";

const OUTPUT_DIRECTORY = "dist";
const MAX_BUNDLE_MEGABYTES = 7;

execFileSync(
  "npx",
  [
    "expo",
    "export",
    "--platform",
    "ios",
    "--platform",
    "android",
    "--source-maps",
    "--output-dir",
    OUTPUT_DIRECTORY,
  ],
  {
    stdio: ["ignore", "ignore", "inherit"],
  },
);

function readJsonFile(filePath) {
  return JSON.parse(readFileSync(filePath, "utf8"));
}

const { fileMetadata } = readJsonFile(
  path.join(OUTPUT_DIRECTORY, "metadata.json"),
);

for (const [platform, { bundle }] of Object.entries(fileMetadata)) {
  const bundlePath = path.join(OUTPUT_DIRECTORY, bundle);
  const megabytes = statSync(bundlePath).size / 1024 / 1024;
  const { sources } = readJsonFile(`${bundlePath}.map`);
  const developmentSources = sources.filter((source) =>
    /^\/?(dev|test|bench)\//.test(source),
  );
  console.log(
    `${platform}: ${megabytes.toFixed(2)} MB, ${sources.length} modules`,
  );

  if (!sources.includes("/App.tsx"))
    throw new Error(
      `The ${platform} source map does not list /App.tsx, so its paths cannot be checked`,
    );
  if (developmentSources.length > 0)
    throw new Error(
      `The ${platform} bundle includes ${developmentSources.join(", ")}`,
    );
  if (megabytes > MAX_BUNDLE_MEGABYTES)
    throw new Error(
      `The ${platform} bundle exceeds ${MAX_BUNDLE_MEGABYTES} MB`,
    );
}

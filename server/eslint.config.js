import javascript from "@eslint/js";
import { createTypeScriptImportResolver } from "eslint-import-resolver-typescript";
import { importX } from "eslint-plugin-import-x";
import { defineConfig } from "eslint/config";
import typescript from "typescript-eslint";

/** A feature imports from its own layer and the layers after it. Routes may span layers. */
const LAYERS = [
  ["account", "attention", "alerts", "spreadsheets", "links"],
  ["orders", "results"],
  ["waivers", "tickets", "schedule", "preparation"],
  ["entries"],
  ["profiles", "competitions", "favourites", "notifications"],
  ["auth", "hosts", "files"],
  [
    "common",
    "database",
    "http",
    "mail",
    "pdf",
    "realtime",
    "jobs",
    "payments",
    "identity",
  ],
];

const developmentImports = {
  regex: "/(dev|test|bench)/",
  message: "Production code cannot import development code.",
};
const routeImports = {
  regex: "^\\.\\./[^/]+/([\\w-]+-)?routes\\.ts$",
  message: "Only app.ts imports a feature's routes.",
};

function restrictImports(...patterns) {
  return { "no-restricted-imports": ["error", { patterns }] };
}

const layerConfigs = LAYERS.slice(1).map((features, index) => ({
  files: features.map((feature) => `src/${feature}/**/*.ts`),
  ignores: ["**/*routes.ts", "**/*.test.ts"],
  rules: restrictImports(developmentImports, routeImports, {
    regex: `^(\\.\\./)+(${LAYERS.slice(0, index + 1)
      .flat()
      .join("|")})/`,
    message: "Services call only the layers below their own.",
  }),
}));

export default defineConfig(
  { ignores: ["dist", ".data"] },
  javascript.configs.recommended,
  typescript.configs.recommended,
  {
    rules: {
      eqeqeq: "error",
      "no-nested-ternary": "error",
      "@typescript-eslint/no-unused-vars": [
        "error",
        { argsIgnorePattern: "^_", ignoreRestSiblings: true },
      ],
    },
  },
  // These scripts run in a browser.
  { files: ["public/**/*.js"], rules: { "no-undef": "off" } },
  {
    files: ["{src,dev,scripts,bench}/**/*.ts"],
    ignores: ["**/*.test.ts"],
    rules: {
      "@typescript-eslint/explicit-function-return-type": [
        "error",
        { allowExpressions: true },
      ],
    },
  },
  {
    files: ["src/**/*.ts"],
    ignores: ["**/*.test.ts"],
    plugins: { "import-x": importX },
    settings: {
      "import-x/extensions": [".ts"],
      "import-x/resolver-next": [createTypeScriptImportResolver()],
    },
    rules: {
      "import-x/no-cycle": ["error", { ignoreExternal: true }],
      ...restrictImports(developmentImports, routeImports),
    },
  },
  layerConfigs,
);

const expoConfig = require("eslint-config-expo/flat");
const prettierConfig = require("eslint-config-prettier/flat");
const { defineConfig } = require("eslint/config");

const TEST_FILES = ["test/**", "bench/**", "**/*.test.{ts,tsx}"];

/** Node has these, so tests pass, but Hermes lacks them on at least one platform. */
const MISSING_IN_HERMES = [
  "toSorted",
  "formatToParts",
  "RelativeTimeFormat",
  "ListFormat",
  "PluralRules",
  "Segmenter",
];

module.exports = defineConfig([
  {
    ignores: [
      "server",
      "**/dist",
      "**/.expo",
      "android",
      "ios",
      "lib/api/schema.d.ts",
    ],
  },
  expoConfig,
  prettierConfig,
  { rules: { "no-nested-ternary": "error", "no-empty": "error" } },
  {
    files: ["**/*.{ts,tsx}"],
    rules: {
      "@typescript-eslint/no-explicit-any": "error",
      // TypeScript checks these, and the rules parse every imported package to do the same.
      "import/namespace": "off",
      "import/default": "off",
      "import/no-named-as-default": "off",
      "import/no-named-as-default-member": "off",
    },
  },
  {
    files: ["**/*.config.js"],
    languageOptions: { globals: { __dirname: "readonly" } },
  },
  {
    files: ["**/*.{ts,tsx}"],
    ignores: TEST_FILES,
    rules: {
      "@typescript-eslint/explicit-function-return-type": [
        "error",
        { allowExpressions: true },
      ],
      "import/no-cycle": ["error", { ignoreExternal: true }],
      "import/no-restricted-paths": [
        "error",
        {
          basePath: __dirname,
          zones: [
            { target: "lib", from: ["app", "components", "native", "dev"] },
            { target: "components", from: ["app", "native", "dev"] },
            { target: "app", from: ["native", "dev"] },
            { target: ["native", "index.ts", "App.tsx"], from: "dev" },
          ],
        },
      ],
      "no-restricted-imports": [
        "error",
        {
          name: "react",
          importNames: ["startTransition", "useDeferredValue", "useTransition"],
          message:
            "FlashList throws if a render that shortens its data is interrupted.",
        },
      ],
      "no-restricted-properties": [
        "error",
        ...MISSING_IN_HERMES.map((property) => ({
          property,
          message: "Hermes does not support it.",
        })),
      ],
      "no-restricted-syntax": [
        "error",
        {
          selector: "Literal[value='narrowSymbol']",
          message: "narrowSymbol fails on Android 10.",
        },
      ],
    },
  },
]);

// Without this, jest-expo replaces fetch with a stub.
process.env.EXPO_PUBLIC_USE_RN_FETCH = "1";

/** Published as CommonJS, so Babel would spend a third of a cold run on them for nothing. */
const PRECOMPILED_PATTERNS = [
  "/node_modules/expo-router/build/",
  "/node_modules/react-native-(gesture-handler|screens|svg)/lib/commonjs/.*\\.js$",
];

function createProject(platform, testMatch) {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  return {
    preset: `jest-expo/${platform}`,
    displayName: platform,
    testMatch,
    roots: ["components", "dev", "lib", "native", "test", "app"].map(
      (directory) => `<rootDir>/${directory}`,
    ),
    moduleNameMapper: { "^@/(.*)$": "<rootDir>/$1" },
    transformIgnorePatterns: [
      ...preset.transformIgnorePatterns,
      ...PRECOMPILED_PATTERNS,
    ],
    globalSetup: "<rootDir>/test/support/global-setup.ts",
    setupFiles: ["react-native-gesture-handler/jestSetup"],
    setupFilesAfterEnv: ["<rootDir>/test/acceptance/support/setup.ts"],
  };
}

const platformTests = [
  "<rootDir>/{components,native,test/acceptance}/**/*.test.{ts,tsx}",
];
const platformIndependentTests = [
  "<rootDir>/{lib,dev,test/config}/**/*.test.{ts,tsx}",
];

module.exports = {
  testTimeout: 300_000,
  // A worker spends much of its time waiting for its server.
  maxWorkers: "100%",
  projects: [
    createProject("ios", [...platformTests, ...platformIndependentTests]),
    createProject("android", platformTests),
  ],
};

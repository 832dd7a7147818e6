// Without this, jest-expo replaces fetch with a stub.
process.env.EXPO_PUBLIC_USE_RN_FETCH = "1";

function createProject(platform, testMatch) {
  return {
    preset: `jest-expo/${platform}`,
    displayName: platform,
    testMatch,
    roots: ["components", "dev", "lib", "native", "test", "app"].map(
      (directory) => `<rootDir>/${directory}`,
    ),
    moduleNameMapper: { "^@/(.*)$": "<rootDir>/$1" },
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
  projects: [
    createProject("ios", [...platformTests, ...platformIndependentTests]),
    createProject("android", platformTests),
  ],
};

module.exports = {
  presets: ["babel-preset-expo"],
  // Jest runs Reanimated's mock, which needs no worklets, and compiling them is slow.
  env: { test: { presets: [["babel-preset-expo", { reanimated: false }]] } },
};

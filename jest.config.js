const TRANSFORMED_PACKAGES = [
  "react-native",
  "@react-native",
  "expo",
  "@expo",
  "standard-navigation",
  "react-redux",
  "@reduxjs/toolkit",
  "immer",
  "@shopify/flash-list",
  "lucide-react-native",
  "d3-",
  "internmap",
];

const createProject = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ["<rootDir>/**/__tests__/**/*.test.ts?(x)"],
  modulePathIgnorePatterns: ["<rootDir>/dist/", "<rootDir>/dev/dist/"],
  resolver: "react-native-worklets/jest/resolver",
  transform: { "\\.mjs$": "babel-jest" },
  transformIgnorePatterns: [
    `/node_modules/(?!(${TRANSFORMED_PACKAGES.join("|")}))`,
    "/node_modules/react-native-reanimated/plugin/",
    "/node_modules/@react-native/babel-preset/",
  ],
  setupFilesAfterEnv: ["<rootDir>/dev/testing/setUpJest.ts"],
});

module.exports = {
  projects: [createProject("ios"), createProject("android")],
  // The first test of a file transforms the whole app when the cache is cold.
  testTimeout: 120_000,
};

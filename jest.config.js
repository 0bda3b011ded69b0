const UNTRANSPILED_PACKAGES = [
  "(jest-)?react-native[^/]*",
  "@react-native[^/]*",
  "expo[^/]*",
  "@expo[^/]*",
  "@shopify/flash-list",
  "nativewind",
  "phosphor-react-native",
  "standard-navigation",
];

function createProject(displayName, platform, testDirectories) {
  return {
    displayName,
    preset: `jest-expo/${platform}`,
    testMatch: testDirectories.map((directory) => `<rootDir>/test/${directory}/**/*.test.{ts,tsx}`),
    resolver: "react-native-worklets/jest/resolver",
    moduleNameMapper: { "^@/(.*)$": "<rootDir>/src/$1" },
    modulePathIgnorePatterns: ["<rootDir>/dev/package.json"],
    transformIgnorePatterns: [`/node_modules/(?!(${UNTRANSPILED_PACKAGES.join("|")})/)`],
  };
}

module.exports = {
  testTimeout: 60_000,
  projects: [
    createProject("unit", "ios", ["unit"]),
    createProject("ios", "ios", ["routes", "adapters"]),
    createProject("android", "android", ["routes", "adapters"]),
  ],
};

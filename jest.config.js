const UNTRANSPILED_PACKAGES = [
  "(jest-)?react-native[^/]*",
  "@react-native[^/]*",
  "expo[^/]*",
  "@expo[^/]*",
  "nativewind",
  "phosphor-react-native",
  "standard-navigation",
];

function createProject(platform, testDirectories) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: testDirectories.map((directory) => `<rootDir>/test/${directory}/**/*.test.{ts,tsx}`),
    setupFilesAfterEnv: ["<rootDir>/test/support/setup.ts"],
    resolver: "react-native-worklets/jest/resolver",
    moduleNameMapper: { "^@/(.*)$": "<rootDir>/src/$1" },
    modulePathIgnorePatterns: ["<rootDir>/dev/package.json"],
    transformIgnorePatterns: [`/node_modules/(?!(${UNTRANSPILED_PACKAGES.join("|")})/)`],
  };
}

module.exports = {
  testTimeout: 120_000,
  maxWorkers: "100%",
  // Each project transforms every module again, so the platform-independent tests share the Android one.
  projects: [
    createProject("ios", ["acceptance", "adapters"]),
    createProject("android", ["acceptance", "adapters", "routes", "unit"]),
  ],
};

const { transformIgnorePatterns } = require("jest-expo/jest-preset");

const createProject = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  roots: ["<rootDir>/src", "<rootDir>/test", "<rootDir>/dev"],
  testMatch: ["**/*.test.{ts,tsx}"],
  clearMocks: true,
  resolver: "react-native-worklets/jest/resolver",
  setupFiles: ["react-native-gesture-handler/jestSetup", "<rootDir>/test/setup.ts"],
  transform: {
    // The preset's caller, plus the flag with which Metro turns on React Compiler.
    "\\.[jt]sx?$": [
      "babel-jest",
      { caller: { name: "metro", bundler: "jest", platform, supportsReactCompiler: true } },
    ],
  },
  // make-plural ships ES modules only, so it joins the packages that the preset transforms.
  transformIgnorePatterns: transformIgnorePatterns.map((pattern) =>
    pattern.replace("(?!(", "(?!(make-plural|"),
  ),
  moduleNameMapper: {
    // The package's CommonJS build throws on import.
    "^react-native-draggable-flatlist$": "react-native-draggable-flatlist/src",
    "^@/(.*)$": "<rootDir>/$1",
  },
});

module.exports = {
  projects: ["ios", "android"].map(createProject),
  // With a cold cache, the first test of a file also transforms the modules that load lazily.
  testTimeout: 300_000,
  // A worker's heap grows with each file, and freeing over 1 GB exceeds Jest's 500 ms exit timeout.
  workerIdleMemoryLimit: "512MB",
};

const createProject = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  roots: ["<rootDir>/src", "<rootDir>/test", "<rootDir>/dev"],
  testMatch: ["**/*.test.{ts,tsx}"],
  resolver: "react-native-worklets/jest/resolver",
  setupFiles: ["react-native-gesture-handler/jestSetup"],
  transform: {
    // The preset's caller, plus the flag with which Metro turns on React Compiler.
    "\\.[jt]sx?$": [
      "babel-jest",
      { caller: { name: "metro", bundler: "jest", platform, supportsReactCompiler: true } },
    ],
  },
  moduleNameMapper: {
    // The package's CommonJS build throws on import.
    "^react-native-draggable-flatlist$": "react-native-draggable-flatlist/src",
    "^@/(.*)$": "<rootDir>/$1",
  },
});

module.exports = { projects: ["ios", "android"].map(createProject) };

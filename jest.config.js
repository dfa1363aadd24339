const createProject = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  roots: ["<rootDir>/src", "<rootDir>/test", "<rootDir>/dev"],
  testMatch: ["**/*.test.{ts,tsx}"],
  resolver: "react-native-worklets/jest/resolver",
  setupFiles: ["react-native-gesture-handler/jestSetup"],
  moduleNameMapper: {
    // The package's CommonJS build throws on import.
    "^react-native-draggable-flatlist$": "react-native-draggable-flatlist/src",
    "^@/(.*)$": "<rootDir>/$1",
  },
});

module.exports = { projects: ["ios", "android"].map(createProject) };

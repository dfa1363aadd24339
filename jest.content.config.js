// Separate from jest.config.js because these tests run mbrola and ffmpeg.
module.exports = {
  testEnvironment: "node",
  roots: ["<rootDir>/scripts/content"],
  testMatch: ["**/*.test.ts"],
  moduleNameMapper: { "^@/(.*)$": "<rootDir>/$1" },
  testTimeout: 60_000,
};

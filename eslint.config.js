const { defineConfig, globalIgnores } = require("eslint/config");
const expoConfig = require("eslint-config-expo/flat");

const APP_FILES = ["index.ts", "src/**/*.{ts,tsx}"];
const TEST_FILES = ["**/__tests__/**", "test/**", "e2e/**"];

/** A layer imports only the layers after it, and the shared directories. */
const LAYERS = ["App.tsx", "navigation", "components", "hooks", "services", "storage", "domain"];
const SHARED_DIRECTORIES = ["i18n", "theme", "types"];
const ENTRY_POINT_DIRECTORIES = ["data", "platform"];

const toSourcePaths = (names) => names.map((name) => `./src/${name}`);

const IMPORT_ZONES = [
  ...LAYERS.slice(1).map((layer, index) => ({
    target: `./src/${layer}`,
    from: toSourcePaths(LAYERS.slice(0, index + 1)),
    message: `Imports run in one direction: ${LAYERS.join(" → ")}.`,
  })),
  {
    target: toSourcePaths(SHARED_DIRECTORIES),
    from: toSourcePaths(LAYERS),
    message: "Every layer imports this directory, so it imports no layer.",
  },
  {
    target: toSourcePaths([...LAYERS, ...SHARED_DIRECTORIES]),
    from: toSourcePaths(ENTRY_POINT_DIRECTORIES),
    message: "Only entry points and tests import this; take it from AppDependencies.",
  },
  {
    target: ["./index.ts", "./src"],
    from: ["./dev", "./test", "./e2e", "./scripts"],
    message: "The app must build without this directory.",
  },
];

const OVERSIZED_IMPORTS = [
  { regex: "^zod(/|$)", message: "zod adds 740 KB to the app; use it in scripts only." },
  { regex: "^@expo/vector-icons(?!/createIconSet$)", message: "Use the Icon component." },
  { regex: "^@expo-google-fonts/[^/]+$", message: "Import a single weight's subpath." },
];
const REACT_IMPORTS = {
  regex: "^(react($|[-/])|@react-|@tanstack/react-)",
  allowTypeImports: true,
  message: "This directory is free of React.",
};
const EXPO_IMPORTS = { regex: "^@?expo", message: "This directory is free of Expo." };

const restrictImports = (...patterns) => ({
  "@typescript-eslint/no-restricted-imports": [
    "error",
    { patterns: [...OVERSIZED_IMPORTS, ...patterns] },
  ],
});

const DOM_GLOBALS = [
  "window",
  "document",
  "navigator",
  "location",
  "localStorage",
  "sessionStorage",
];
const MISSING_IN_HERMES = "Hermes does not implement this API.";

module.exports = defineConfig([
  globalIgnores(["**/dist/", "**/.expo/", "artifacts/", "android/", "ios/"]),
  expoConfig,
  {
    settings: { "import/resolver": { typescript: { project: "./tsconfig.json" } } },
    rules: { "import/no-cycle": ["error", { ignoreExternal: true }] },
  },
  {
    files: ["**/*.{ts,tsx}"],
    rules: {
      "@typescript-eslint/ban-ts-comment": "error",
      "@typescript-eslint/no-explicit-any": "error",
    },
  },
  {
    files: ["**/*.{ts,tsx}"],
    ignores: TEST_FILES,
    rules: {
      "@typescript-eslint/explicit-function-return-type": ["error", { allowExpressions: true }],
    },
  },
  {
    files: APP_FILES,
    ignores: TEST_FILES,
    rules: {
      ...restrictImports(),
      "import/no-restricted-paths": ["error", { basePath: __dirname, zones: IMPORT_ZONES }],
      "no-restricted-globals": [
        "error",
        ...DOM_GLOBALS.map((name) => ({ name, message: "A phone has no DOM." })),
        { name: "crypto", message: MISSING_IN_HERMES },
      ],
      "no-restricted-properties": [
        "error",
        ...[
          { property: "toSorted" },
          { object: "Object", property: "groupBy" },
          { object: "Map", property: "groupBy" },
          { object: "Intl", property: "PluralRules" },
          { object: "Intl", property: "RelativeTimeFormat" },
          { object: "Intl", property: "Segmenter" },
        ].map((api) => ({ ...api, message: MISSING_IN_HERMES })),
      ],
    },
  },
  { files: ["src/{i18n,theme}/**"], ignores: TEST_FILES, rules: restrictImports(REACT_IMPORTS) },
  {
    files: ["src/domain/**"],
    ignores: TEST_FILES,
    rules: restrictImports(REACT_IMPORTS, EXPO_IMPORTS),
  },
  { files: ["*.js"], languageOptions: { globals: { __dirname: "readonly" } } },
]);

const { defineConfig } = require("eslint/config");
const expoConfig = require("eslint-config-expo/flat");
const typescriptEslint = require("typescript-eslint");

const FEATURES = ["meter", "save", "card", "history", "export", "exposure", "settings", "monitor"];
const PURE_DIRECTORIES = ["acoustics", "vibration", "dose", "incidents", "series", "time"];
const FOUNDATION = [...PURE_DIRECTORIES, "services", "ui", "i18n"];

/** The directories under src/ that each directory may import, besides itself. */
const ALLOWED_IMPORTS = {
  ...Object.fromEntries(
    FEATURES.map((feature) => [feature, [...FOUNDATION, "store", "session", "records", "notices"]]),
  ),
  ...Object.fromEntries(PURE_DIRECTORIES.map((directory) => [directory, PURE_DIRECTORIES])),
  records: [...FOUNDATION, "store"],
  notices: [...FOUNDATION, "store"],
  session: [...PURE_DIRECTORIES, "services", "store"],
  store: [...PURE_DIRECTORIES, "services", "i18n"],
  services: PURE_DIRECTORIES,
  device: [...PURE_DIRECTORIES, "services"],
  ui: [...PURE_DIRECTORIES, "i18n"],
  i18n: PURE_DIRECTORIES,
};

const boundaryZones = [
  ...Object.entries(ALLOWED_IMPORTS).map(([directory, allowed]) => ({
    target: `./src/${directory}`,
    from: "./src",
    except: [...new Set([directory, ...allowed])].map((name) => `./${name}`),
  })),
  { target: ["./src", "./app", "./index.tsx"], from: ["./dev", "./e2e"] },
  { target: ["./app", "./src/shell"], from: "./src/device" },
];

module.exports = defineConfig([
  { ignores: ["**/dist/", "**/.expo/", "android/", "ios/", "screenshots/", "test-results/"] },
  expoConfig,
  { settings: { "import/resolver": { typescript: true }, "import/internal-regex": "^@(dev)?/" } },
  {
    files: ["**/*.ts", "**/*.tsx"],
    extends: [typescriptEslint.configs.strictTypeChecked],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      "@typescript-eslint/consistent-type-imports": ["error", { fixStyle: "inline-type-imports" }],
      "@typescript-eslint/no-confusing-void-expression": ["error", { ignoreArrowShorthand: true }],
      "@typescript-eslint/restrict-template-expressions": ["error", { allowNumber: true }],
      "@typescript-eslint/switch-exhaustiveness-check": ["error", { considerDefaultExhaustiveForUnions: true }],
      "import/no-cycle": ["error", { ignoreExternal: true }],
      "import/order": [
        "error",
        {
          groups: ["builtin", "external", "internal", "parent", "sibling"],
          alphabetize: { order: "asc", caseInsensitive: true },
          "newlines-between": "never",
        },
      ],
    },
  },
  {
    files: ["index.tsx", "app/**", "src/**"],
    ignores: ["**/__tests__/**"],
    rules: { "import/no-restricted-paths": ["error", { zones: boundaryZones }] },
  },
  {
    files: PURE_DIRECTORIES.map((directory) => `src/${directory}/**`),
    rules: { "no-restricted-imports": ["error", { patterns: ["react", "react-*", "expo", "expo-*"] }] },
  },
]);

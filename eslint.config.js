const { defineConfig, globalIgnores } = require("eslint/config");
const expoConfig = require("eslint-config-expo/flat");
const globals = require("globals");
const typescriptEslint = require("typescript-eslint");

/** A layer imports only the layers after it. */
const LAYERS = [
  "features",
  "components",
  "store",
  "storage",
  "services",
  "content",
  "design-system",
  "i18n",
  "domain",
];

const DEVELOPMENT_IMPORTS = {
  regex: "(^|/)(dev|test|e2e|benchmarks)/",
  message: "Production code must not import development or test code.",
};

const PARENT_IMPORTS = { regex: "^\\.\\./", message: "Import other directories through the @/ alias." };

const STORAGE_IMPORTS = { group: ["@/storage/*"], message: "Screens reach storage through src/store." };

const NON_DOMAIN_IMPORTS = {
  regex: "^(react|expo|zustand|@react|@expo)",
  message: "src/domain holds pure rules and must not import React, Expo or storage.",
};

function createLayerConfig(layer, layerIndex) {
  const patterns = [DEVELOPMENT_IMPORTS, PARENT_IMPORTS];
  if (layerIndex > 0) {
    patterns.push({
      group: LAYERS.slice(0, layerIndex).map((upperLayer) => `@/${upperLayer}/*`),
      message: `src/${layer} must not import a layer above it.`,
    });
  }
  if (layerIndex < LAYERS.indexOf("store")) patterns.push(STORAGE_IMPORTS);
  if (layer === "domain") patterns.push(NON_DOMAIN_IMPORTS);
  return { files: [`src/${layer}/**`], rules: { "no-restricted-imports": ["error", { patterns }] } };
}

module.exports = defineConfig(
  globalIgnores(["**/dist", "**/.expo", "android", "ios", "screenshots", "test-results"]),
  expoConfig,
  {
    rules: {
      "import/order": [
        "error",
        {
          groups: ["builtin", "external", "internal", "parent", ["sibling", "index"]],
          pathGroups: [{ pattern: "@/**", group: "internal" }],
          "newlines-between": "always",
          alphabetize: { order: "asc" },
        },
      ],
    },
  },
  {
    files: ["*.js", "dev/*.js", "plugins/**"],
    languageOptions: { globals: globals.node },
  },
  {
    files: ["index.ts", "app/**/*.tsx", "src/**/*.{ts,tsx}"],
    languageOptions: { parser: typescriptEslint.parser, parserOptions: { projectService: true } },
    rules: {
      "@typescript-eslint/explicit-module-boundary-types": "error",
      "@typescript-eslint/no-explicit-any": "error",
      "@typescript-eslint/no-floating-promises": "error",
      "@typescript-eslint/no-non-null-assertion": "error",
      "no-restricted-imports": ["error", { patterns: [DEVELOPMENT_IMPORTS] }],
      "no-nested-ternary": "error",
      "no-restricted-globals": ["error", "fetch", "XMLHttpRequest", "WebSocket"],
      "no-restricted-syntax": [
        "error",
        {
          selector: "BinaryExpression[left.object.name='Platform'][right.value='web']",
          message: "Browser behaviour belongs in the stand-ins under dev/.",
        },
        {
          selector:
            "JSXElement[openingElement.name.name!='AppText'] > :matches(JSXText[value=/\\S|^ +$/], JSXExpressionContainer[expression.type='Literal'])",
          message: "React Native renders a string, even a space, only inside a Text component.",
        },
      ],
    },
  },
  LAYERS.map(createLayerConfig),
);

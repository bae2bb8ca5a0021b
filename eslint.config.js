const { defineConfig, globalIgnores } = require("eslint/config");
const expoConfig = require("eslint-config-expo/flat");

// Each layer may import only from itself and the layers after it.
const LAYERS = [["screens"], ["components", "hooks", "providers"], ["offline"], ["api"], ["lib"]];

const toPaths = (directories) => directories.map((directory) => `./src/${directory}`);
const layerZones = LAYERS.slice(1).map((layer, index) => ({
  target: toPaths(layer),
  from: toPaths(LAYERS.slice(0, index + 1).flat()),
  except: ["./generated"],
}));

module.exports = defineConfig([
  globalIgnores(["server", "**/dist", "**/.expo", "src/api/generated", "test-results"]),
  expoConfig,
  {
    rules: {
      "no-nested-ternary": "error",
      "no-restricted-syntax": [
        "error",
        {
          selector: "ImportDeclaration[source.value='date-fns']",
          message: "Import from date-fns/<function>: the index evaluates every function at start.",
        },
      ],
      "import/order": [
        "error",
        {
          "newlines-between": "always",
          alphabetize: { order: "asc" },
          pathGroups: [{ pattern: "@/**", group: "internal" }],
          groups: ["builtin", "external", "internal", ["parent", "sibling", "index"]],
        },
      ],
      "import/no-restricted-paths": [
        "error",
        {
          zones: [
            { target: ["./src", "./index.tsx"], from: ["./dev", "./e2e", "./tests"] },
            ...layerZones,
          ],
        },
      ],
      // tsc checks these, and they parse every imported package.
      "import/namespace": "off",
      "import/default": "off",
      "import/no-named-as-default": "off",
      "import/no-named-as-default-member": "off",
    },
  },
  { files: ["**/*.{ts,tsx}"], rules: { "@typescript-eslint/no-explicit-any": "error" } },
  {
    files: ["{src,dev,scripts}/**/*.{ts,tsx}", "index.tsx"],
    rules: {
      "@typescript-eslint/explicit-function-return-type": ["error", { allowExpressions: true }],
    },
  },
  { files: ["src/{offline,api,lib}/**"], rules: { "no-restricted-imports": ["error", "react"] } },
  {
    files: ["src/offline/**"],
    rules: { "import/no-cycle": ["error", { ignoreExternal: true }] },
  },
  { files: ["**/*.config.js"], languageOptions: { globals: { __dirname: "readonly" } } },
]);

const TRANSFORMED_PACKAGES = [
  "(jest-)?react-native.*",
  "@react-native.*",
  "expo.*",
  "@expo.*",
  "@react-navigation",
  "@gorhom",
  "@iconify-icons",
  "@legendapp",
  "nativewind",
  "standard-navigation",
  "toastify-react-native",
];

function createProject(platform, testMatch) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch,
    roots: ["<rootDir>/tests", "<rootDir>/src"],
    modulePaths: ["<rootDir>/node_modules/expo/node_modules"],
    resolver: "react-native-worklets/jest/resolver.js",
    setupFiles: [
      "react-native-gesture-handler/jestSetup",
      "@testing-library/react-native/dont-cleanup-after-each",
    ],
    setupFilesAfterEnv: ["<rootDir>/tests/support/setup.ts"],
    transformIgnorePatterns: [
      `node_modules/(?!(${TRANSFORMED_PACKAGES.join("|")})/)`,
      "node_modules/(react-native-(reanimated|worklets)/plugin|@react-native/babel-preset)/",
    ],
    moduleNameMapper: {
      "\\.css$": "<rootDir>/tests/support/empty-module.ts",
      "^@/(.*)$": "<rootDir>/src/$1",
      // The native AES module's mock does nothing; its WebCrypto twin really encrypts.
      "^\\./ExpoCryptoAES$": "<rootDir>/node_modules/expo-crypto/build/aes/ExpoCryptoAES.web.js",
    },
  };
}

// Logic runs once. Components and device adapters run under both platforms' presets.
module.exports = {
  testTimeout: 120_000,
  projects: [
    createProject("ios", ["**/*.test.ts", "**/*.test.tsx"]),
    createProject("android", ["**/*.test.tsx", "**/device/*.test.ts"]),
  ],
};

import { defineConfig } from "orval";

import { writeApiLimits } from "./scripts/write-api-limits";

const OPENAPI_PATH = "server/openapi.json";

export default defineConfig({
  koridor: {
    input: OPENAPI_PATH,
    output: {
      target: "src/api/generated/api.ts",
      mode: "split",
      client: "axios-functions",
      override: { mutator: { path: "src/api/client.ts", name: "sendRequest" } },
    },
    hooks: {
      afterAllFilesWrite: [
        () => writeApiLimits(OPENAPI_PATH, "src/api/generated/limits.ts"),
        {
          command: "prettier --write --log-level warn src/api/generated",
          injectGeneratedDirsAndFiles: false,
        },
      ],
    },
  },
});

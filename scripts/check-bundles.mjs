// Fails if an exported phone bundle includes development or test code.
import { readdirSync, readFileSync } from "node:fs";

for (const platform of ["android", "ios"]) {
  const directory = `dist/_expo/static/js/${platform}`;
  const mapName = readdirSync(directory).find((name) => name.endsWith(".map"));
  const { sources } = JSON.parse(readFileSync(`${directory}/${mapName}`, "utf8"));
  const ownSources = sources.filter((source) => !source.includes("node_modules"));
  const devSources = ownSources.filter((source) => /^\/?(dev|e2e|tests)\//.test(source));

  if (!ownSources.some((source) => /^\/?src\/app\.tsx$/.test(source))) {
    throw new Error(`${platform} source map does not list src/app.tsx`);
  }
  if (devSources.length > 0)
    throw new Error(`${platform} bundle includes ${devSources.join(", ")}`);
  console.log(`${platform} bundle: ${ownSources.length} project modules, none from dev/`);
}

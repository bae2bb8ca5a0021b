import { readFileSync, writeFileSync } from "node:fs";

interface JsonSchema {
  properties?: Record<string, JsonSchema>;
  anyOf?: JsonSchema[];
}

const LIMIT_KEYWORDS = ["minLength", "maxLength", "minimum", "maximum", "minItems", "maxItems"];

function pickLimits(property: JsonSchema): object {
  const entries = [property, ...(property.anyOf ?? [])].flatMap(Object.entries);
  return Object.fromEntries(entries.filter(([keyword]) => LIMIT_KEYWORDS.includes(keyword)));
}

function mapNonEmpty(
  schemas: Record<string, JsonSchema> | undefined,
  transform: (schema: JsonSchema) => object,
): object {
  return Object.fromEntries(
    Object.entries(schemas ?? {})
      .map(([name, schema]) => [name, transform(schema)] as const)
      .filter(([, value]) => Object.keys(value).length > 0),
  );
}

/** Writes the bounds of every schema property, so that forms validate with the server's rules. */
export function writeApiLimits(openApiPath: string, outputPath: string): void {
  const { schemas } = JSON.parse(readFileSync(openApiPath, "utf8")).components;
  const limits = mapNonEmpty(schemas, (schema) => mapNonEmpty(schema.properties, pickLimits));
  writeFileSync(
    outputPath,
    `// Generated from ${openApiPath}. Do not edit.\nexport const API_LIMITS = ${JSON.stringify(limits)} as const;\n`,
  );
}

import { en } from "@/locales/en";
import { tr } from "@/locales/tr";

/** Replaces each text of a translation tree with the set of its `{{placeholders}}`. */
function collectPlaceholders(node: string | object): object {
  if (typeof node === "string") return new Set(node.match(/{{.+?}}/g));
  return Object.fromEntries(
    Object.entries(node).map(([key, child]) => [key, collectPlaceholders(child)]),
  );
}

test("each Turkish text has the placeholders of its English text", () => {
  expect(collectPlaceholders(tr)).toEqual(collectPlaceholders(en));
});

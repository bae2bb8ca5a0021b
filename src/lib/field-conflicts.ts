import { isEqualValue } from "@/lib/collections";

/** Returns the fields that both the user (`edited`) and someone else (`current`) changed, differently. */
export function listConflictingFields<Values extends object>(
  initial: Values,
  edited: Values,
  current: Values,
): (keyof Values & string)[] {
  const fields = Object.keys(edited) as (keyof Values & string)[];
  return fields.filter(
    (field) =>
      !isEqualValue(edited[field], initial[field]) &&
      !isEqualValue(current[field], initial[field]) &&
      !isEqualValue(current[field], edited[field]),
  );
}

/** The column index of each mapped field. */
export type ColumnMapping = Record<string, number>;

export interface MappingField {
  key: string;
  label: string;
  /** A function where the need depends on the other choices. */
  isRequired?: boolean | ((mapping: ColumnMapping) => boolean);
}

/** A column holds one field, and a field comes from one column. No `key` skips the column. */
export function assignField(
  mapping: ColumnMapping,
  columnIndex: number,
  key: string | undefined,
): ColumnMapping {
  const entries = Object.entries(mapping).filter(([, index]) => index !== columnIndex);
  return Object.fromEntries(key === undefined ? entries : [...entries, [key, columnIndex]]);
}

export function findMissingField(
  fields: MappingField[],
  mapping: ColumnMapping,
): MappingField | undefined {
  return fields.find(
    ({ key, isRequired }) =>
      !(key in mapping) && (typeof isRequired === "function" ? isRequired(mapping) : isRequired),
  );
}

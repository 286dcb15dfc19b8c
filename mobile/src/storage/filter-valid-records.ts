interface RecordSchema<Value> {
  safeParse(value: unknown): { success: true; data: Value } | { success: false };
}

/** Returns the elements of `records` that match `schema`, so one bad record costs only itself. */
export function filterValidRecords<Value>(records: unknown, schema: RecordSchema<Value>): Value[] {
  if (!Array.isArray(records)) return [];
  return records.flatMap((record) => {
    const result = schema.safeParse(record);
    return result.success ? [result.data] : [];
  });
}

import * as v from 'valibot';

/** `isComplete` is false if part of the stored data was invalid and is missing from `value`. */
export interface ParsedRecord<Value> {
  value: Value;
  isComplete: boolean;
}

/** Returns null if no part of `data` is usable. */
export type RecordParser<Value> = (data: unknown) => ParsedRecord<Value> | null;

export function createValueParser<Value>(
  schema: v.GenericSchema<unknown, Value>,
): RecordParser<Value> {
  return (data) => {
    const result = v.safeParse(schema, data);
    return result.success ? { value: result.output, isComplete: true } : null;
  };
}

/** An invalid item does not discard the others. */
export function createListParser<Item>(
  itemSchema: v.GenericSchema<unknown, Item>,
): RecordParser<Item[]> {
  return (data) => {
    if (!Array.isArray(data)) return null;
    const results = data.map((item) => v.safeParse(itemSchema, item));
    const items = results.flatMap((result) => (result.success ? [result.output] : []));
    return { value: items, isComplete: items.length === data.length };
  };
}

/** An invalid or missing field takes its default and does not discard the others. */
export function createFieldParser<Value extends object>(
  fieldSchemas: { [Field in keyof Value]: v.GenericSchema<Value[Field]> },
  defaults: Value,
): RecordParser<Value> {
  return (data) => {
    if (!v.is(v.record(v.string(), v.unknown()), data)) return null;
    const validEntries = Object.entries<v.GenericSchema>(fieldSchemas)
      .filter(([field, schema]) => v.is(schema, data[field]))
      .map(([field]) => [field, data[field]]);
    return {
      value: { ...defaults, ...Object.fromEntries(validEntries) },
      isComplete: validEntries.length === Object.keys(fieldSchemas).length,
    };
  };
}

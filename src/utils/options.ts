export type Option<Value> = { value: Value; label: string };

/** Lists a presentation table's keys and labels in declaration order. */
export function listOptions<Value extends string>(
  table: Record<Value, { label: string }>,
): Option<Value>[] {
  // Object.keys widens the key type to string.
  const values = Object.keys(table) as Value[];
  return values.map((value) => ({ value, label: table[value].label }));
}

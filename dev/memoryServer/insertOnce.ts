/** Prepends `record` unless `records` has its id, and returns the stored record. */
export function insertOnce<Item extends { id: string }>(
  records: Item[],
  record: NoInfer<Item>,
): Item {
  const storedRecord = records.find(({ id }) => id === record.id);
  if (storedRecord) return storedRecord;

  records.unshift(record);
  return record;
}

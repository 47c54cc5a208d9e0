/** Names under which one kind of record is also asked for. */
const ALSO_KNOWN_AS = {
  __proto__: null,
  customerId: ['partyId', 'accountId', 'accountMoveId', 'settlementId'],
  supplierId: ['partyId', 'accountId'],
  documentId: ['sourceId'],
  lineId: ['sourceLineId'],
  productId: ['stockMoveId'],
  warehouseId: ['fromWarehouseId', 'toWarehouseId'],
};

/** "stock-entries" as "stockEntryId". */
export const idNameOf = (plural) =>
  `${plural
    .replace(/-(\w)/g, (_, letter) => letter.toUpperCase())
    .replace(/ies$/, 'y')
    .replace(/s$/, '')}Id`;

/** What the server has answered, by field name, so that later requests can name records that exist. */
export function createMemory() {
  const seen = new Map();

  /** `record` gathers the values that came together, such as an invoice and its lines. */
  function note(value, name, record = new Map()) {
    if (Array.isArray(value)) for (const item of value) note(item, name, record.size > 0 ? record : undefined);
    else if (typeof value === 'object' && value !== null) {
      const { id, ...fields } = value;
      if (id)
        for (const kind of [name, value.type].filter((word) => typeof word === 'string'))
          note(id, idNameOf(kind), record);
      for (const [key, field] of Object.entries(fields))
        note(field, key === 'items' ? name : key, id || record.size > 0 ? record : undefined);
    } else if (value !== null) {
      for (const alias of [name, ...(ALSO_KNOWN_AS[name] ?? [])]) {
        record.set(alias, [...(record.get(alias) ?? []), value]);
        if (!seen.has(alias)) seen.set(alias, new Map());
        if (record.size >= (seen.get(alias).get(value)?.size ?? 0)) seen.get(alias).set(value, record);
      }
    }
  }

  return {
    note: (answer, subject) => note(answer, subject),
    /** Pairs of a value and the record that it came in. */
    recall: (name) => [...(seen.get(name) ?? [])],
    idNames: () => [...seen.keys()].filter((name) => name.endsWith('Id')),
  };
}

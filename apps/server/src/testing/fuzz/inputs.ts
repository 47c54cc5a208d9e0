import { idNameOf } from './memory';

const cursor = (key) => Buffer.from(JSON.stringify(key)).toString('base64url');
const SOME_ID = '00000000-0000-4000-8000-000000000000';

const ODD_TEXT = [
  ...['', ' ', '\0', 'a\0b', '\ud800', '\uffff', '😀ñ\u202e', 'a\r\nBcc: otro@example.com', '\x1b@\x1dV'],
  ...['</a>]]>&"\'<b>', '=1+1', '\\', '%_', "');--", '{"a":1}', '$&', '../..', '__proto__', 'constructor'],
  ...['İß'.repeat(20), 'x'.repeat(6000)],
];
const ODD_DECIMALS = ['0', '0.01', '0.0001', '100', '999999.99', '9999999999.99', '99999999999', '-1', '1e3', 'NaN'];
const ODD_DAYS = ['2000-01-01', '2099-12-31', '0000-01-01', '9999-12-31', '2027-02-30', '2020-02-29'];
const ODD_NUMBERS = [0, 1, -1, 1.5, 2 ** 15, 2 ** 31, 9_999_999_999, Number.MAX_SAFE_INTEGER, 1e308];
const ODD_CURSORS = [
  Number.MAX_SAFE_INTEGER,
  ['2027-01-01', Number.MAX_SAFE_INTEGER],
  ['\0', SOME_ID],
  ['0000-01-01T00:00:00Z', SOME_ID],
  ['0000-01-01', 1],
  null,
].map(cursor);
const WRONG_TYPES = [null, undefined, true, 7, 'texto', [], [[]], [null], {}, { toString: 1 }];

const kindsOf = (schema) =>
  (schema.anyOf ?? schema.oneOf)?.flatMap(kindsOf) ?? [schema.type].flat().map((type) => ({ ...schema, type }));
const isDecimal = (schema, name) => /^[\d.]+$/.test(schema.examples?.[0] ?? '') || /cost$/i.test(name);

/** Makes inputs from JSON Schema: ones that may well be accepted, and ones with one thing wrong or extreme. */
export function createInputs(dice, memory, { today, known }) {
  const anyId = () => dice.pick(memory.recall(dice.pick(memory.idNames())))?.[0] ?? dice.id();

  /** Prefers a value that came with a record which this input already names. */
  function recalled(name, nearby) {
    const near = nearby.findLast((record) => record.has(name));
    if (near && dice.chance(0.9)) return dice.pick(near.get(name));
    const [value, record] = dice.pick(memory.recall(name)) ?? [];
    if (record && name.endsWith('Id')) nearby.push(record);
    return value;
  }

  function plausibleText(schema, name, nearby) {
    if (schema.format === 'uuid') return name === 'id' ? dice.id() : (recalled(name, nearby) ?? anyId());
    if (schema.format === 'date') return today;
    if (schema.format === 'date-time') return `${today}T15:00:00.000Z`;
    if (Object.hasOwn(known, name)) return known[name]();
    if (schema.pattern?.includes('@')) return `persona${dice.below(1000)}@example.com`;
    if (isDecimal(schema, name)) return dice.pick(['1', '1', '2', '100']);
    const text = schema.maxLength && dice.chance(0.7) ? undefined : recalled(name, nearby);
    return String(text ?? `Texto ${dice.below(1e6)}`).slice(0, schema.maxLength);
  }

  function plausible(union, name, nearby, fullness) {
    const schema = dice.pick(kindsOf(union).filter(({ type }) => type !== 'null'));
    if ('const' in schema) return schema.const;
    if (schema.enum) return dice.pick(schema.enum);
    switch (schema.type) {
      case 'object': {
        const fields = Object.entries(schema.properties ?? {}).filter(
          ([key]) =>
            schema.required?.includes(key) || (key !== 'after' && dice.chance(fullness)) || key === 'productId',
        );
        return Object.fromEntries(fields.map(([key, field]) => [key, plausible(field, key, nearby, fullness)]));
      }
      case 'array':
        return Array.from({ length: schema.minItems || 1 }, () =>
          plausible(schema.items ?? {}, name.replace(/s$/, ''), nearby, fullness),
        );
      case 'boolean':
        return dice.chance(0.5);
      case 'integer':
      case 'number':
        if (name === 'revision') return recalled(name, nearby) ?? 1;
        return Math.min(Math.max(schema.minimum ?? 0, 1) + dice.below(3), schema.maximum ?? 9);
      default:
        return plausibleText(schema, name, nearby);
    }
  }

  /** Most are of the right type, since those get past validation and reach the database. */
  function oddValues(schema, name, value) {
    if (name === 'after') return ODD_CURSORS;
    if (schema.enum) return [...schema.enum, 'constructor'];
    if (schema.format === 'uuid') return [dice.id(), anyId(), anyId(), String(value).toUpperCase(), 'x'];
    if (schema.format === 'date') return ODD_DAYS;
    if (schema.format === 'date-time') return ODD_DAYS.map((day) => `${day}T00:00:00Z`);
    if (isDecimal(schema, name)) return ODD_DECIMALS;
    if (schema.type === 'boolean') return [!value];
    if (schema.type === 'integer' || schema.type === 'number') return [...ODD_NUMBERS, schema.maximum];
    if (schema.type === 'array') return [[], [value?.[0], value?.[0]], Array((schema.maxItems ?? 0) + 1).fill(0)];
    if (schema.type === 'object') return [{ ...value, [dice.pick(ODD_TEXT)]: dice.pick(ODD_TEXT) }];
    return [...ODD_TEXT, 'ñ'.repeat(Math.min(schema.maxLength ?? 300, 5000))];
  }

  function spoil(union, name, value, isRoot = false) {
    const kinds = kindsOf(union).filter(({ type }) => type !== 'null');
    const schema = kinds.find(({ required }) => required?.every((key) => value?.[key] !== undefined)) ?? kinds[0];
    const key = dice.pick(Object.keys(schema.properties ?? {}));
    if (key && (isRoot || dice.chance(0.9))) {
      const field = schema.properties[key];
      const whole = value ?? plausible(schema, name, [], 0);
      return { ...whole, [key]: spoil(field, key, whole[key] ?? plausible(field, key, [], 0)) };
    }
    if (schema.items && Array.isArray(value) && dice.chance(0.75))
      return [spoil(schema.items, name, value[0]), ...value.slice(1)];
    return dice.pick(isRoot || dice.chance(0.85) ? oddValues(schema, name, value) : WRONG_TYPES);
  }

  /** Follows the path of a field that the server objected to, and draws it again or, if it is optional, drops it. */
  function repair(union, name, value, [key, ...rest], code) {
    if (key === undefined) return plausible(union, name, [], 0);
    const schema = kindsOf(union).find(({ items, properties }) => items || properties?.[key]);
    if (!schema || !value) return value;
    if (schema.items) return [repair(schema.items, name, value[0], rest, code)];
    const isDropped = rest.length === 0 && code !== 'required' && !schema.required?.includes(key) && key in value;
    return { ...value, [key]: isDropped ? undefined : repair(schema.properties[key], key, value[key], rest, code) };
  }

  return {
    repaired: ({ input }, base, errors) =>
      errors.reduce((value, { field, code }) => repair(input, '', value, field.split('.'), code), base),
    /** `fullness` is the chance that an optional field is given. */
    plausible({ input, method, subject }, fullness) {
      const nearby = [];
      const isNew = method === 'PUT' && dice.chance(0.8);
      const id = 'id' in input.properties && !isNew && (recalled(idNameOf(subject), nearby) ?? anyId());
      return { ...plausible(input, '', nearby, fullness), ...(id && { id }) };
    },
    spoiled: ({ input, method }, base) =>
      spoil(input, '', method === 'PUT' && base.id ? { ...base, id: dice.id() } : base, true),
    oddText: () => dice.pick(ODD_TEXT),
    oddFile: () =>
      dice.pick([
        '',
        Uint8Array.from({ length: 300 }, () => dice.below(256)),
        'PK\x03\x04 cortado',
        `nombre,precio\n${dice.pick(ODD_TEXT)},${dice.pick(ODD_DECIMALS)}\n`,
        `<?xml version="1.0"?><ECF><Encabezado>${dice.pick(ODD_TEXT)}</Encabezado></ECF>`,
      ]),
  };
}

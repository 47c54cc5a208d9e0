import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { ECF_TYPES } from '@pos/core';
import { XmlDocument, XsdValidator } from 'libxml2-wasm';
import { describe, expect, test } from 'vitest';
import { dgiiReferenceDir, lacks } from '../../../../testing/prerequisites';
import { ACECF_RULE } from './approval';
import { ECF_RULES } from './ecf';
import { RFCE_RULE } from './summary';

const XS = { xs: 'http://www.w3.org/2001/XMLSchema' };
const RULES = [
  ...ECF_TYPES.map((type) => [`ecf-${type.slice(1)}`, ECF_RULES[type]]),
  ['rfce-32', RFCE_RULE],
  ['acecf', ACECF_RULE],
];

const PROBES = [
  ...`0 1 2 3 4 5 6 7 8 9 01 06 07 001 039 040 62 63 99 100 999 1000 1001 9999 10000 10001 99999 100000 -1 -1.50 0.00
  0.01 1.5 1.50 1.505 1.5055 1.50555 999.99 1000.00 1,000.00 1. .5 $ % D R CT USD DOP FOB Haití E310000000001
  B0100000001 01-04-2020 1-4-2020 32-01-2020 01-13-2020 2020-04-01 01/04/2020 809-555-0100 8095550100 a@b.do a.b+c@d-e.do
  a_b@c.do a@b 030100 250103 290401 330000 010102`.split(/\s+/),
  ...['30 días', 'Pérez, Ana', '01-04-2020 15:04:05', '01-04-2020 5:4:5', '1-4-2020 15:04:05', '01-04-2020 24:00:00'],
  ...[9, 10, 11, 16, 17, 20, 21].map((length) => '1'.repeat(length)),
];

const isKnownDifference = (name, given) =>
  // Read as DGII meant it, with ^ and $ as anchors.
  name === 'ResponsablePago' ||
  (name === 'Version' && Number(given) === 1) ||
  // libxml2 miscounts the alternatives of this pattern.
  (name === 'eNCF' && given.length === 21);

const childrenOf = (element) => element.find('xs:complexType/xs:sequence/xs:element', XS);
const attribute = (element, name) => element.attr(name)?.value;

const shapeOfElement = (element) => ({
  name: attribute(element, 'name'),
  required: attribute(element, 'minOccurs') !== '0',
  repeats: Number(attribute(element, 'maxOccurs') ?? 1),
  children: childrenOf(element).map(shapeOfElement),
});
const shapeOfRule = ({ name, required, repeats, children }) => ({
  name,
  required,
  repeats,
  children: children.map(shapeOfRule),
});

const leavesOf = (rule, element) =>
  rule.form ? [{ rule, element }] : childrenOf(element).flatMap((child, at) => leavesOf(rule.children[at], child));

/** By the text of a simple type: the probes and the values at its own limits, each with libxml2's verdict. */
const verdicts = new Map();
function verdictsOn(restriction) {
  const source = restriction
    .toString()
    .replace(/<!--.*?-->/gs, '')
    .replace(/>\s+</g, '><')
    // Several patterns leave their decimal point unescaped, and so take any character for it.
    .replaceAll('(.[', '(\\.[');
  if (verdicts.has(source)) return verdicts.get(source);
  const facets = (name) => restriction.find(`xs:${name}`, XS).map((facet) => attribute(facet, 'value'));
  const lengths = [...facets('minLength'), ...facets('maxLength')].flatMap((limit) => [limit - 1, +limit, +limit + 1]);
  const probes = [...PROBES, ...facets('enumeration'), ...lengths.filter(Boolean).map((length) => 'ñ'.repeat(length))];
  const schema = XmlDocument.fromString(
    `<xs:schema xmlns:xs="${XS.xs}"><xs:element name="a"><xs:simpleType>${source}</xs:simpleType></xs:element></xs:schema>`,
  );
  const validator = XsdValidator.fromDoc(schema);
  const isValid = (given) => {
    const document = XmlDocument.fromString(`<a>${given}</a>`);
    try {
      validator.validate(document);
      return true;
    } catch {
      return false;
    } finally {
      document.dispose();
    }
  };
  verdicts.set(
    source,
    probes.map((given) => [given, isValid(given)]),
  );
  return verdicts.get(source);
}

describe.skipIf(lacks('dgii-reference')).each(RULES)('%s', (name, rule) => {
  const load = () => XmlDocument.fromBuffer(readFileSync(join(dgiiReferenceDir, 'xsd', `${name}.xsd`))).root;

  test("has its schema's elements, in order, as required and as repeated", () => {
    expect(shapeOfRule(rule)).toEqual(shapeOfElement(load().get('xs:element', XS)));
  });

  test('takes the values that its schema takes, and no others', () => {
    const schema = load();
    const differences = leavesOf(rule, schema.get('xs:element', XS)).flatMap(({ rule: leaf, element }) => {
      const type = schema.get(`xs:simpleType[@name="${attribute(element, 'type')}"]`, XS) ?? element;
      return verdictsOn(type.get('.//xs:restriction', XS))
        .filter(([given, isValid]) => leaf.form.accepts(given) !== isValid && !isKnownDifference(leaf.name, given))
        .map(([given, isValid]) => `${leaf.name} should ${isValid ? 'take' : 'refuse'} ${given}`);
    });
    expect(differences).toEqual([]);
  });
});

import { foldText, UNIT_KEYS, UNITS, type Unit } from '@pos/core';
import { textOf } from '../files/sheet';
import { type CellReader, readChoice, wordKey } from './reading';

export const readYesOrNo = readChoice(
  [
    [true, 'si s yes y true verdadero 1 x activo activa active'],
    [false, 'no n false falso 0 inactivo inactiva inactive'],
  ],
  'not_yes_or_no',
);

export const readKind = readChoice(
  [
    ['goods', 'producto productos bien bienes articulo mercancia goods product item'],
    ['service', 'servicio servicios service'],
  ],
  'kind_unknown',
);

const UNIT_SPELLINGS: Record<Unit, string> = {
  unit: 'u un ud uds und unds unid unidades each ea cu',
  piece: 'pz pza pzas pc pcs',
  box: 'cj cja boxes',
  pack: 'paq pq pqt pk package',
  bag: 'fda bolsa',
  sack: 'sc',
  dozen: 'doc dz',
  pair: 'pares',
  bottle: 'bot',
  can: 'lat',
  pound: 'lb lbs',
  kilogram: 'kg kgs kilo kilos',
  ounce: 'oz onz',
  quintal: 'qq quintales',
  litre: 'l lt lts liter',
  gallon: 'gal gl gln galones',
  metre: 'm mt mts meter',
  squareMetre: 'm2 mt2 squaremeter',
  cubicMetre: 'm3 mt3 cubicmeter',
  foot: 'ft feet',
  yard: 'yd yda',
  hour: 'h hr hrs',
  day: 'd',
};

export const readUnit = readChoice(
  UNIT_KEYS.map((unit) => {
    const names = [unit, UNITS[unit].name].map(wordKey).flatMap((name) => [name, `${name}s`]);
    return [unit, [...names, UNIT_SPELLINGS[unit]].join(' ')];
  }),
  'unit_unknown',
);

/** A shop's list writes 0 for exempt: a rate of 0 % exists only on exports. "Sí" does not say which rate. */
export const readTax: CellReader = (cell) => {
  const text = foldText(textOf(cell)).replace(/itbis|gravado|[\s%()]/g, '');
  if (/^(e|ex|exent[oa]|excent[oa]|exempt|no|sin|0([.,]0+)?)$/.test(text)) return 'exempt';
  const [, percent, fraction] = /^(?:(1[68])(?:[.,]0+)?|0?[.,](1[68])0*)$/.exec(text) ?? [];
  return percent ?? (textOf(cell).includes('%') ? undefined : fraction) ?? { problem: 'tax_unknown' };
};

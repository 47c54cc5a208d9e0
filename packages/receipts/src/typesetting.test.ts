import { PDFDocument, StandardFonts } from '@cantoo/pdf-lib';
import { expect, test } from 'vitest';
import { CHARACTERS_BY_WIDTH } from './helvetica';
import { printable, textWidth, wrap, wrapEvenly } from './typesetting';

const font = { size: 10, weight: 'regular' } as const;

test.each([
  ['regular', StandardFonts.Helvetica],
  ['bold', StandardFonts.HelveticaBold],
])('%s text is as wide in the layout as in the PDF', async (weight, name) => {
  const embedded = (await PDFDocument.create()).embedStandardFont(name);
  const characters = [...Object.values(CHARACTERS_BY_WIDTH.regular).join('')];
  expect(characters).toEqual(expect.arrayContaining([...'¡¿áéíóúüñÁÉÍÓÚÜÑ€°½']));
  for (const character of characters) {
    expect(textWidth(character, { size: 1000, weight })).toBe(embedded.widthOfTextAtSize(character, 1000));
  }
});

test.each([
  ['Pin\u0303a', 'Piña'],
  ['Şişli Nguyễn', 'Sisli Nguyen'],
  ['Tubo ⅜ y ½', 'Tubo 3/8 y ½'],
  ['A\u2011100', 'A-100'],
  [' dos\n\tlíneas\u00a0 ', 'dos líneas'],
  ['Amor ❤️', 'Amor ?'],
  ['a\u200bb\ud800', 'ab'],
])('%j prints as %j', (typed, printed) => {
  expect(printable(typed)).toBe(printed);
});

test('a word is cut only when it is wider than the line', () => {
  expect(wrap('00 000 0000000', font, 30)).toEqual(['00', '000', '00000', '00']);
});

test('centred text leaves no word alone on its last line', () => {
  expect(wrapEvenly('00 00 00 00 00 00', font, 70)).toEqual(['00 00 00', '00 00 00']);
});

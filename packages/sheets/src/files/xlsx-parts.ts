// What surrounds the rows of a one-sheet workbook (ECMA-376).

export type CellType = 'text' | 'money' | 'cost' | 'quantity' | 'day';

/** Ids under 164 are built in. */
const FORMAT_IDS: Record<CellType, number> = { text: 49, money: 4, quantity: 0, cost: 164, day: 165 };
const TYPES = Object.keys(FORMAT_IDS) as CellType[];

export const HEADING_STYLE = 1;
export const STYLES = Object.fromEntries(TYPES.map((type, index) => [type, index + 2])) as Record<CellType, number>;
export const SHEET_PATH = 'xl/worksheets/sheet1.xml';

const DECLARATION = '<?xml version="1.0" encoding="UTF-8" standalone="yes"?>';
const SCHEMAS = 'http://schemas.openxmlformats.org';
const MAIN = `xmlns="${SCHEMAS}/spreadsheetml/2006/main"`;
const RELATIONS = `${SCHEMAS}/officeDocument/2006/relationships`;

/** A spreadsheet would read "_x0041_" as "A", and XML cannot hold most control characters. */
export const escapeText = (text: string): string =>
  text
    .replace(/_(?=x[\da-f]{4}_)/gi, '_x005F_')
    .replace(/(?![\t\n])[\p{Cc}\p{Cs}\ufffe\uffff]/gu, '')
    .replace(/[&<>"]/g, (character) => `&#${character.charCodeAt(0)};`);

export const sheetEnds = {
  start: (widths: number[]): string =>
    `${DECLARATION}<worksheet ${MAIN}><sheetViews><sheetView workbookViewId="0">` +
    '<pane ySplit="1" topLeftCell="A2" activePane="bottomLeft" state="frozen"/></sheetView></sheetViews><cols>' +
    widths
      .map((width, index) => `<col min="${index + 1}" max="${index + 1}" width="${width}" customWidth="1"/>`)
      .join('') +
    '</cols><sheetData>',
  end: '</sheetData></worksheet>',
};

const counted = (tag: string, items: string[]): string => `<${tag} count="${items.length}">${items.join('')}</${tag}>`;
const font = (weight: string): string => `<font>${weight}<sz val="11"/><name val="Calibri"/></font>`;
const fill = (pattern: string): string => `<fill><patternFill patternType="${pattern}"/></fill>`;
const format = (type: CellType, code: string): string =>
  `<numFmt numFmtId="${FORMAT_IDS[type]}" formatCode="${code}"/>`;
const style = (formatId: number, fontId = 0): string =>
  `<xf numFmtId="${formatId}" fontId="${fontId}" fillId="0" borderId="0" xfId="0" applyNumberFormat="1" applyFont="1"/>`;

const STYLE_SHEET = [
  counted('numFmts', [format('cost', '#,##0.00##'), format('day', 'dd/mm/yyyy')]),
  counted('fonts', [font(''), font('<b/>')]),
  counted('fills', [fill('none'), fill('gray125')]),
  counted('borders', ['<border><left/><right/><top/><bottom/><diagonal/></border>']),
  counted('cellStyleXfs', ['<xf numFmtId="0" fontId="0" fillId="0" borderId="0"/>']),
  counted('cellXfs', [style(0), style(0, 1), ...TYPES.map((type) => style(FORMAT_IDS[type]))]),
  counted('cellStyles', ['<cellStyle name="Normal" xfId="0" builtinId="0"/>']),
].join('');

const relations = (targets: Record<string, string>): string =>
  `${DECLARATION}<Relationships xmlns="${SCHEMAS}/package/2006/relationships">${Object.entries(targets)
    .map(
      ([type, target], index) => `<Relationship Id="rId${index + 1}" Type="${RELATIONS}/${type}" Target="${target}"/>`,
    )
    .join('')}</Relationships>`;

const contentType = (path: string, type: string): string =>
  `<Override PartName="/${path}" ContentType="application/vnd.openxmlformats-officedocument.spreadsheetml.${type}+xml"/>`;

/** Every part but the sheet, by path. */
export const otherParts = (sheetName: string): Record<string, string> => ({
  '[Content_Types].xml': [
    `${DECLARATION}<Types xmlns="${SCHEMAS}/package/2006/content-types">`,
    '<Default Extension="rels" ContentType="application/vnd.openxmlformats-package.relationships+xml"/>',
    '<Default Extension="xml" ContentType="application/xml"/>',
    contentType('xl/workbook.xml', 'sheet.main'),
    contentType('xl/styles.xml', 'styles'),
    contentType(SHEET_PATH, 'worksheet'),
    '</Types>',
  ].join(''),
  '_rels/.rels': relations({ officeDocument: 'xl/workbook.xml' }),
  'xl/_rels/workbook.xml.rels': relations({ worksheet: 'worksheets/sheet1.xml', styles: 'styles.xml' }),
  'xl/workbook.xml':
    `${DECLARATION}<workbook ${MAIN} xmlns:r="${RELATIONS}"><bookViews><workbookView/></bookViews>` +
    `<sheets><sheet name="${escapeText(sheetName)}" sheetId="1" r:id="rId1"/></sheets></workbook>`,
  'xl/styles.xml': `${DECLARATION}<styleSheet ${MAIN}>${STYLE_SHEET}</styleSheet>`,
});

import {
  type CountedMethod,
  cleanText,
  field,
  fromCents,
  parseDecimal,
  RECEPTION_FAULTS,
  type ReceivedEcf,
  type ReceptionFault,
  receivedEcf,
  type ShopTax,
  sumOf,
} from '@pos/core';
import { z } from 'zod';
import { allAt, readSignedXml, type Signed, textAt, type XmlTree } from '../../dgii';

const TAXES = new Map<string | null, ShopTax>([
  ['1', '18'],
  ['2', '16'],
  ['3', 'exempt'],
  ['4', 'exempt'],
]);
const METHODS = new Map<string | null, CountedMethod>([
  ['1', 'cash'],
  ['2', 'transfer'],
  ['3', 'card'],
]);
/** The additional taxes that the 606 does not count as excise. */
const NOT_EXCISE = new Map<number, 'tip' | 'otherTaxes'>([
  [1, 'tip'],
  [2, 'otherTaxes'],
  [5, 'otherTaxes'],
]);
const TAX_AMOUNTS = [
  'MontoImpuestoSelectivoConsumoEspecifico',
  'MontoImpuestoSelectivoConsumoAdvalorem',
  'OtrosImpuestosAdicionales',
];

const dayAt = (tree: XmlTree, path: string): string | null =>
  textAt(tree, path)
    ?.split('-')
    .reverse()
    .map((part) => part.padStart(2, '0'))
    .join('-') ?? null;

/** The sum of the amounts that are there. One that is no amount makes it no amount either. */
const amountAt = (trees: XmlTree[], ...paths: string[]): string =>
  fromCents(sumOf(trees, (tree) => sumOf(paths, (path) => parseDecimal(textAt(tree, path) ?? '0', 2) ?? Number.NaN)));

const lineOf = (item: XmlTree): unknown => ({
  description: textAt(item, 'NombreItem'),
  code: textAt(item, 'TablaCodigosItem/CodigosItem/CodigoItem'),
  kind: textAt(item, 'IndicadorBienoServicio') === '2' ? 'service' : 'goods',
  qty: textAt(item, 'CantidadItem'),
  unitPrice: textAt(item, 'PrecioUnitarioItem'),
  amount: textAt(item, 'MontoItem'),
  tax: TAXES.get(textAt(item, 'IndicadorFacturacion')),
});

function toEcf(root: XmlTree): ReceivedEcf | undefined {
  const [header, ...more] = allAt(root, 'Encabezado');
  const items = allAt(root, 'DetallesItems/Item');
  if (root.name !== 'ECF' || !header || more.length > 0 || items.length === 0) return undefined;
  const totals = allAt(header, 'Totales');
  const additional = (part: string): string =>
    amountAt(
      allAt(header, 'Totales/ImpuestosAdicionales/ImpuestoAdicional').filter(
        (tax) => (NOT_EXCISE.get(Number(textAt(tax, 'TipoImpuesto'))) ?? 'excise') === part,
      ),
      ...TAX_AMOUNTS,
    );
  const [form, ...otherForms] = allAt(header, 'IdDoc/TablaFormasPago/FormaDePago');
  const isPaid = form && otherForms.length === 0 && textAt(header, 'IdDoc/TipoPago') === '1';
  const [reference] = allAt(root, 'InformacionReferencia');
  const modified = reference && textAt(reference, 'NCFModificado');
  const ecf = receivedEcf.safeParse({
    ecfType: `E${textAt(header, 'IdDoc/TipoeCF')}`,
    encf: textAt(header, 'IdDoc/eNCF'),
    issuerTaxId: textAt(header, 'Emisor/RNCEmisor'),
    issuerName: textAt(header, 'Emisor/RazonSocialEmisor'),
    buyerTaxId: textAt(header, 'Comprador/RNCComprador'),
    issuedOn: dayAt(header, 'Emisor/FechaEmision'),
    dueOn: dayAt(header, 'IdDoc/FechaLimitePago'),
    paidBy: (isPaid && METHODS.get(textAt(form, 'FormaPago'))) || null,
    pricesIncludeTax: textAt(header, 'IdDoc/IndicadorMontoGravado') === '1',
    bases: {
      18: amountAt(totals, 'MontoGravadoI1'),
      16: amountAt(totals, 'MontoGravadoI2'),
      exempt: amountAt(totals, 'MontoGravadoI3', 'MontoExento'),
    },
    tax: amountAt(totals, 'TotalITBIS'),
    excise: additional('excise'),
    otherTaxes: additional('otherTaxes'),
    tip: additional('tip'),
    total: textAt(header, 'Totales/MontoTotal'),
    reference: modified
      ? {
          ncf: modified,
          annuls: textAt(reference, 'CodigoModificacion') === '1',
          reason: textAt(reference, 'RazonModificacion'),
        }
      : null,
    lines: items.filter((item) => textAt(item, 'IndicadorFacturacion') !== '0').map(lineOf),
  }).data;
  return ecf?.encf.startsWith(ecf.ecfType) ? ecf : undefined;
}

/** A file whose signature holds, with what it says. */
export interface Verified<Content> extends Omit<Signed, 'root'> {
  content: Content;
  xml: string;
}

type Reading<Content> = Verified<Content> | { fault: ReceptionFault };

async function read<Content>(
  bytes: Uint8Array,
  convert: (root: XmlTree) => Content | undefined,
): Promise<Reading<Content>> {
  const check = await readSignedXml(bytes);
  if ('fault' in check) return check;
  const { root, ...signed } = check.signed;
  const content = convert(root);
  if (!content) return { fault: 'specification' };
  const signerName = cleanText(signed.signerName.slice(0, 150));
  return { ...signed, signerName, content, xml: Buffer.from(bytes).toString() };
}

export async function readEcf(bytes: Uint8Array, buyerTaxId: string): Promise<Reading<ReceivedEcf>> {
  const reading = await read(bytes, toEcf);
  return 'fault' in reading || reading.content.buyerTaxId === buyerTaxId ? reading : { fault: 'wrong_buyer' };
}

const about = { issuerTaxId: field.text(11), buyerTaxId: field.text(11), encf: field.text(13) };
const aboutOf = (detail: XmlTree): object => ({
  issuerTaxId: textAt(detail, 'RNCEmisor'),
  buyerTaxId: textAt(detail, 'RNCComprador'),
  encf: textAt(detail, 'eNCF'),
  state: textAt(detail, 'Estado'),
});

const approval = z.object({
  ...about,
  state: z.enum(['1', '2']),
  issuedOn: field.day,
  total: field.amount,
  reason: field.text(250).nullable(),
});
export type Approval = z.output<typeof approval>;

export const readApproval = (bytes: Uint8Array): Promise<Reading<Approval>> =>
  read(bytes, (root) => {
    const [detail] = root.name === 'ACECF' ? allAt(root, 'DetalleAprobacionComercial') : [];
    if (!detail) return undefined;
    const [total, reason] = [textAt(detail, 'MontoTotal'), textAt(detail, 'DetalleMotivoRechazo')];
    return approval.safeParse({ ...aboutOf(detail), issuedOn: dayAt(detail, 'FechaEmision'), total, reason }).data;
  });

const acknowledgement = z.object({ ...about, state: z.enum(['0', '1']), fault: z.enum(RECEPTION_FAULTS).nullable() });

export const readAcknowledgement = (bytes: Uint8Array): Promise<Reading<z.output<typeof acknowledgement>>> =>
  read(bytes, (root) => {
    const [detail] = root.name === 'ARECF' ? allAt(root, 'DetalleAcusedeRecibo') : [];
    if (!detail) return undefined;
    const fault = RECEPTION_FAULTS[Number(textAt(detail, 'CodigoMotivoNoRecibido')) - 1] ?? null;
    return acknowledgement.safeParse({ ...aboutOf(detail), fault }).data;
  });

export const readSignedSeed = (bytes: Uint8Array): Promise<Reading<string>> =>
  read(bytes, (root) => (root.name === 'SemillaModel' && textAt(root, 'valor')) || undefined);

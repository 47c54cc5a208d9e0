import { Unfit } from '../verdict';
import type { XmlElement } from '../xml/element';
import { TYPE_RULES, type TypeRules } from './types';

export type DocumentKind = 'ecf' | 'summary';

/** What DGII remembers of a document, as the text that it was sent. */
export interface Facts {
  rnc: string;
  encf: string;
  type: string;
  issuedOn: string;
  total: string;
  itbis: string | undefined;
  signedAt: string | undefined;
  buyerRnc: string | undefined;
  foreignId: string | undefined;
}

export interface FiscalDocument {
  kind: DocumentKind;
  facts: Facts;
  rules: TypeRules;
  root: XmlElement;
  idDoc: XmlElement;
  totals: XmlElement;
  buyer: XmlElement | undefined;
  /** Empty in a summary. */
  lines: XmlElement[];
}

const SUMMARY_LIMIT = 250_000;
const ALWAYS_REQUIRED = ['Encabezado/Version', 'Encabezado/Emisor/RazonSocialEmisor'];
const REQUIRED: Record<DocumentKind, string[]> = {
  ecf: [...ALWAYS_REQUIRED, 'Encabezado/Emisor/DireccionEmisor', 'DetallesItems', 'FechaHoraFirma'],
  summary: [...ALWAYS_REQUIRED, 'Encabezado/CodigoSeguridadeCF'],
};
const REQUIRED_IN_LINE = [
  'NumeroLinea',
  'IndicadorFacturacion',
  'NombreItem',
  'IndicadorBienoServicio',
  'CantidadItem',
  'PrecioUnitarioItem',
  'MontoItem',
];
const NOT_IN_SUMMARY = /^(DetallesItems|DireccionEmisor|FechaHoraFirma|ITBIS[123]|TasaImpuestoAdicional)$/;

export function isSmallConsumerInvoice({ type, total }: Facts): boolean {
  return type === '32' && Number(total) < SUMMARY_LIMIT;
}

export function readDocument(kind: DocumentKind, root: XmlElement): FiscalDocument {
  for (const path of REQUIRED[kind]) root.one(path);
  const idDoc = root.one('Encabezado/IdDoc');
  const totals = root.one('Encabezado/Totales');
  const [buyer] = root.all('Encabezado/Comprador');
  const facts: Facts = {
    rnc: root.one('Encabezado/Emisor/RNCEmisor').value,
    encf: idDoc.one('eNCF').value,
    type: idDoc.one('TipoeCF').value,
    issuedOn: root.one('Encabezado/Emisor/FechaEmision').value,
    total: totals.one('MontoTotal').value,
    itbis: totals.text('TotalITBIS'),
    signedAt: root.text('FechaHoraFirma'),
    buyerRnc: buyer?.text('RNCComprador'),
    foreignId: buyer?.text('IdentificadorExtranjero'),
  };
  const rules = facts.encf.slice(1, 3) === facts.type ? TYPE_RULES[facts.type] : undefined;
  if (!rules) throw new Unfit('structure', `El eNCF ${facts.encf} no corresponde a un TipoeCF ${facts.type} válido.`);

  const lines = root.all('DetallesItems/Item');
  if (kind === 'summary') checkSummaryShape(root);
  else checkLineShape(lines, rules.isNote ? 10_000 : 1000);
  return { kind, facts, rules, root, idDoc, totals, buyer, lines };
}

function checkSummaryShape(root: XmlElement): void {
  const stray = [...root.descendants()].find(({ name }) => NOT_IN_SUMMARY.test(name));
  if (stray) throw new Unfit('structure', `Un resumen no lleva ${stray.name}.`);
}

function checkLineShape(lines: XmlElement[], maxLines: number): void {
  if (lines.length === 0 || lines.length > maxLines) {
    throw new Unfit('structure', `El documento debe tener de 1 a ${maxLines} líneas.`);
  }
  for (const line of lines) for (const name of REQUIRED_IN_LINE) line.one(name);
}

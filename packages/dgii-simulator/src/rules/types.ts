const EXPIRY = 'Encabezado/IdDoc/FechaVencimientoSecuencia';
const INCOME_TYPE = 'Encabezado/IdDoc/TipoIngresos';
const PAYMENT_TYPE = 'Encabezado/IdDoc/TipoPago';
const PAYMENT_TABLE = 'Encabezado/IdDoc/TablaFormasPago';
const NOTE_INDICATOR = 'Encabezado/IdDoc/IndicadorNotaCredito';
const BUYER = 'Encabezado/Comprador';
const BUYER_RNC = `${BUYER}/RNCComprador`;
const BUYER_NAME = `${BUYER}/RazonSocialComprador`;
const REFERENCE = 'InformacionReferencia';
const WITHHOLDING = 'DetallesItems/Item/Retencion';
const DISCOUNTS = ['DetallesItems/Item/DescuentoMonto', 'DescuentosORecargos'];
export const TAX_INCLUDED = 'Encabezado/IdDoc/IndicadorMontoGravado';

/** What a type of e-CF must and must not hold, as paths from the root. */
export interface TypeRules {
  required: string[];
  forbidden: string[];
  /** Paths that every line must hold. */
  requiredInLine?: string[];
  /** The one `IndicadorFacturacion` that its lines may have. */
  billing?: string;
  isNote?: true;
}

const SALE = [EXPIRY, INCOME_TYPE, PAYMENT_TYPE, BUYER_NAME];

export const TYPE_RULES: Partial<Record<string, TypeRules>> = {
  31: { required: [...SALE, BUYER_RNC], forbidden: [NOTE_INDICATOR] },
  32: { required: [INCOME_TYPE, PAYMENT_TYPE, BUYER], forbidden: [NOTE_INDICATOR, EXPIRY, WITHHOLDING] },
  33: { required: [EXPIRY, PAYMENT_TYPE, REFERENCE], forbidden: [NOTE_INDICATOR], isNote: true },
  34: { required: [PAYMENT_TYPE, REFERENCE, NOTE_INDICATOR], forbidden: [EXPIRY, PAYMENT_TABLE], isNote: true },
  41: {
    required: [EXPIRY, PAYMENT_TYPE, BUYER_RNC, BUYER_NAME],
    forbidden: [NOTE_INDICATOR, INCOME_TYPE],
    requiredInLine: ['Retencion'],
  },
  43: {
    required: [EXPIRY],
    forbidden: [NOTE_INDICATOR, INCOME_TYPE, BUYER, TAX_INCLUDED, PAYMENT_TABLE, WITHHOLDING, ...DISCOUNTS],
    billing: '4',
  },
  44: { required: SALE, forbidden: [NOTE_INDICATOR, TAX_INCLUDED, WITHHOLDING], billing: '4' },
  45: { required: [...SALE, BUYER_RNC], forbidden: [NOTE_INDICATOR, WITHHOLDING] },
  46: { required: SALE, forbidden: [NOTE_INDICATOR, TAX_INCLUDED, WITHHOLDING], billing: '3' },
  47: {
    required: [EXPIRY],
    forbidden: [NOTE_INDICATOR, INCOME_TYPE, TAX_INCLUDED, BUYER_RNC],
    requiredInLine: ['Retencion/MontoISRRetenido'],
    billing: '4',
  },
};

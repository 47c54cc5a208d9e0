import { ECF_TYPES, type EcfType } from '@pos/core';
import { DATE, TAX_ID, TIME, text, VERSION, whole } from './forms';
import { BUYER, IDENTITY, ISSUER, SHIPMENT, TRANSPORT } from './header';
import { ITEMS } from './items';
import { group, REQUIRED, type Rule, ruleOf, value } from './rule';
import { ADJUSTMENTS, OTHER_CURRENCY, PAGES, SUBTOTALS, TOTALS } from './totals';

const REFERENCE = group('InformacionReferencia', { required: [33, 34] }, [
  value('NCFModificado', text(19, 11), { required: [33, 34] }),
  value('RNCOtroContribuyente', TAX_ID),
  value('FechaNCFModificado', DATE, { required: [33, 34] }),
  value('CodigoModificacion', whole(1, 5), { required: [33, 34] }),
  value('RazonModificacion', text(90), { only: [33, 34] }),
]);

/** Every element of an e-CF, in the order that the ten types share. */
export const ECF = group('ECF', REQUIRED, [
  group('Encabezado', REQUIRED, [
    value('Version', VERSION, REQUIRED),
    IDENTITY,
    ISSUER,
    BUYER,
    SHIPMENT,
    TRANSPORT,
    TOTALS,
    OTHER_CURRENCY,
  ]),
  ITEMS,
  SUBTOTALS,
  ADJUSTMENTS,
  PAGES,
  REFERENCE,
  value('FechaHoraFirma', TIME, REQUIRED),
]);

export const ECF_RULES = Object.fromEntries(ECF_TYPES.map((type) => [type, ruleOf(ECF, type)])) as Record<
  EcfType,
  Rule
>;

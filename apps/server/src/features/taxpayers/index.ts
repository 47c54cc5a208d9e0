import { getLogo, removeLogo, saveLogo } from '../business';
import { confirmCustomerTaxId } from '../customers';
import { findTaxpayer } from './lookup';

export { loadRegistry } from './load-registry';
export { lookUpTaxpayer } from './lookup';

export const taxpayersHandlers = {
  commands: { saveLogo, removeLogo, confirmCustomerTaxId },
  queries: { getLogo, findTaxpayer },
};

import type { Day, Logo } from '@pos/core';
import type { Owned } from './columns';

export interface TaxpayersTables {
  /** The image is null once it has been removed. */
  logos: Owned & { image: Logo | null };
  taxpayers: { tax_id: string; legal_name: string; trade_name: string | null; status: string; loaded_on: Day };
}

export type TaxpayersTables = Record<never, never>;

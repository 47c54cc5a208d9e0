/** The last digit of an EAN or UPC code, from the others. */
export function barcodeCheckDigit(digits: string): number {
  const sum = [...digits]
    .reverse()
    .reduce((total, digit, index) => total + Number(digit) * (index % 2 === 0 ? 3 : 1), 0);
  return (10 - (sum % 10)) % 10;
}

/** How many decimals the five weight digits of the shop's scale labels have. */
export const SCALE_DECIMALS = [2, 3] as const;
export type ScaleDecimals = (typeof SCALE_DECIMALS)[number];

interface ScaleLabel {
  /** The product's number on the scale, without leading zeros. It is the product's barcode or SKU here. */
  item: string;
  thousandths: number;
}

/** Reads an EAN-13 of the in-store series 20 to 29: prefix, five digits of item, five of weight, check digit. */
export function readScaleLabel(code: string, decimals: ScaleDecimals | null): ScaleLabel | null {
  const [, item, weight] = /^2\d(\d{5})(\d{5})\d$/.exec(code) ?? [];
  if (!decimals || !Number(weight) || barcodeCheckDigit(code.slice(0, 12)) !== Number(code[12])) return null;
  return { item: String(Number(item)), thousandths: Number(weight) * (decimals === 2 ? 10 : 1) };
}

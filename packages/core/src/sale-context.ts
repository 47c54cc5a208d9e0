import type { Business } from './api/business';
import type { Customer } from './api/customers';
import type { InvoiceBody } from './api/documents';
import type { Product } from './api/products';
import type { SourceFinder } from './conversion';
import { multiplyDivide } from './decimal';
import { type EcfType, FIXED_TAXES, type SaleEcfType } from './ecf';
import { type Cents, fromCents, type Hundredths, toCents } from './money';
import type { Role } from './permissions';
import { type Tax, taxPercent } from './totals';

export type SaleProduct = Pick<Product, 'id' | 'name' | 'kind' | 'unit' | 'price' | 'tax' | 'tracksStock' | 'active'>;
export type SaleCustomer = Omit<Customer, 'phone' | 'email' | 'emailInvalid' | 'active'>;

/** What is known when a sale is made: from its cache on a device, from the database on the server. */
export interface SaleContext {
  business: Omit<Business, 'simulated' | 'publicUrl'>;
  role: Role;
  /** Whose prices and discounts are judged, when an administrator records another person's sale. */
  sellerRole?: Role | undefined;
  sellerName: string;
  issuedAt: Date;
  customer: SaleCustomer | undefined;
  /** The discount, in all, that an administrator has approved for this sale. */
  approvedDiscount?: Cents | undefined;
  /** For lines that carry on a quote, order or delivery note. */
  sourceOf?: SourceFinder;
  product(id: string): SaleProduct | undefined;
  /** In the warehouse that the sale takes from. */
  stock(productId: string): Hundredths;
}

/** The agreed price if there is one, else the product's. */
export function priceFor(
  product: Pick<Product, 'id' | 'price'>,
  customer: Pick<Customer, 'agreedPrices'> | undefined,
): string {
  return customer?.agreedPrices.find((agreed) => agreed.productId === product.id)?.price ?? product.price;
}

export const ecfTypeFor = (
  given: SaleEcfType | undefined,
  customer: Pick<Customer, 'ecfType'> | undefined,
): SaleEcfType => given ?? customer?.ecfType ?? 'E32';

export function buyerOf({
  taxId,
  foreignId,
  name,
}: Pick<Customer, 'taxId' | 'foreignId' | 'name'>): InvoiceBody['buyer'] {
  return foreignId && !taxId ? { taxId, foreignId, name } : { taxId, name };
}

/** What a product costs on a receipt of this type. One that carries no ITBIS takes it out of a shelf price. */
export function priceOnReceipt(
  product: Pick<Product, 'id' | 'price'> & { tax: Tax },
  customer: Pick<Customer, 'agreedPrices'> | undefined,
  ecfType: EcfType,
  { pricesIncludeTax }: Pick<Business, 'pricesIncludeTax'>,
): string {
  const price = priceFor(product, customer);
  return pricesIncludeTax && FIXED_TAXES[ecfType]
    ? fromCents(multiplyDivide(toCents(price), 100, 100 + taxPercent(product.tax)))
    : price;
}

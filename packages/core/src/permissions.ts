export const ROLES = ['admin', 'seller', 'cashier', 'accountant'] as const;
export type Role = (typeof ROLES)[number];

/** Who may do what, besides the administrator, who may do everything. Screens, routes and the database all read this. */
const GRANTS = {
  /** Belonging to the business: read its data and sync. */
  member: ['seller', 'cashier', 'accountant'],
  'business.manage': [],
  'fiscal.manage': [],
  /** Invite people, set their roles, reset their PINs, deactivate them and revoke their devices. */
  'team.manage': [],
  'audit.read': [],
  /** Run one's own shifts. */
  'till.use': ['cashier'],
  'shifts.closeAny': [],
  /** Lift the discount cap for a sale, with one's PIN. */
  'discounts.approve': [],
  'shifts.readAll': ['accountant'],
  'products.read': ['seller', 'cashier', 'accountant'],
  'products.write': [],
  /** Each product's history of moves, and what is running low. */
  'stock.read': ['seller', 'accountant'],
  /** Adjust, count and transfer. */
  'stock.write': [],
  'imports.run': [],
  'costs.read': ['accountant'],
  'customers.read': ['seller', 'cashier', 'accountant'],
  'customers.create': ['seller', 'cashier'],
  /** Edit customers, and give them credit and agreed prices. */
  'customers.write': ['seller'],
  'taxIds.confirm': ['accountant'],
  'invoices.issue': ['seller', 'cashier'],
  /** Invoice away from the till: without a shift, with free-text lines, at any price. */
  'invoices.compose': ['seller'],
  /** A cashier also needs the business's `cashierReturns`. */
  'creditNotes.issue': ['cashier', 'accountant'],
  'debitNotes.issue': ['accountant'],
  /** Give an E31 for an E32 that one may read. */
  'ecf.upgrade': ['seller', 'cashier', 'accountant'],
  /** See where every e-CF stands, send again, correct and reissue, and download the archive. */
  'fiscal.follow': ['accountant'],
  /** Put cash into, or take it from, someone else's open shift, on record. */
  'drawers.use': ['seller', 'accountant'],
  'debts.collect': ['cashier', 'accountant'],
  /** Receivables and payables: every party's account, withholding, paying suppliers and reversing payments. */
  'accounts.manage': ['accountant'],
  /** Purchases, expenses and suppliers. */
  'purchases.write': ['accountant'],
  /** One's own documents. */
  'documents.read': ['seller', 'cashier', 'accountant'],
  /** Search one's documents beyond those of the open shift. */
  'documents.browse': ['seller', 'accountant'],
  'documents.readAll': ['accountant'],
  'reports.read': ['accountant'],
  /** Close a month, and enter what its returns need: voided paper numbers, the card acquirer's withholding. */
  'filings.write': ['accountant'],
  'months.reopen': [],
  /** Work through flagged and parked commands, and send other people's queues. */
  'sales.review': [],
} as const satisfies Record<string, readonly Role[]>;

export type Permission = keyof typeof GRANTS;
const PERMISSIONS = Object.keys(GRANTS) as Permission[];

export function can(role: Role, permission: Permission): boolean {
  return role === 'admin' || (GRANTS[permission] as readonly Role[]).includes(role);
}

export const permissionsOf = (role: Role): Permission[] => PERMISSIONS.filter((permission) => can(role, permission));

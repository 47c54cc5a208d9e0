import { invoice, line, payment } from './samples';

const ofType = (ecfType, given = {}) => invoice({ ecfType, encf: `${ecfType}0000000001`, ...given });
const cement = (tax) => [line({ description: 'Cemento 42.5 kg', qty: '2', unitPrice: '450.00', tax }, true)];
const service = (description, tax, itbis, isr) => [
  line({ description, kind: 'service', unitPrice: '10000.00', tax, withheld: { itbis, isr } }),
];
const replacing = (kind, ncf) =>
  invoice({ ecfIssuedOn: '2027-02-03', reference: { kind, ncf, issuedOn: '2027-01-31', reason: null } });

/** The e-CF other than a plain E31, E32 or E34. */
export const ECFS = {
  E33: ofType('E33', {
    type: 'debit_note',
    sources: [{ id: 'invoice', type: 'invoice', number: 122 }],
    reference: { kind: 'amounts', ncf: 'E310000000042', issuedOn: '2027-01-20', reason: 'Flete a la obra' },
    lines: [line({ description: 'Flete' })],
    ...{ payments: [payment('credit', '118.00')], balance: '118.00', dueOn: '2027-03-02' },
  }),
  E41: ofType('E41', {
    type: 'expense',
    buyer: { taxId: '00100000009', name: 'Ramón Tejada' },
    lines: service('Reparación del techo', '18', '1800.00', '1000.00'),
  }),
  E43: ofType('E43', {
    type: 'expense',
    buyer: null,
    lines: [line({ description: 'Peajes', unitPrice: '350.00', tax: 'exempt' })],
  }),
  E44: ofType('E44', { pricesIncludeTax: true, lines: cement('exempt') }),
  E45: ofType('E45'),
  E46: ofType('E46', {
    buyer: { taxId: null, foreignId: 'HT-778', name: 'Quincaillerie du Nord' },
    pricesIncludeTax: true,
    lines: cement('0'),
  }),
  E47: ofType('E47', {
    type: 'expense',
    buyer: { taxId: null, foreignId: 'US-99-1234567', name: 'Northern Software LLC' },
    lines: service('Licencia anual', 'exempt', '0.00', '2700.00'),
  }),
  annulment: ofType('E34', {
    type: 'expense',
    reference: { kind: 'annuls', ncf: 'E410000000001', issuedOn: '2027-01-20', reason: 'Repetida' },
    lines: service('Reparación del techo', '18', '1800.00', '1000.00'),
  }),
  upgraded: replacing('consumer', 'E320000000007'),
  paper: replacing('paper', 'B0100000007'),
};

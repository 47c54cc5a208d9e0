import type { FieldErrorCode } from '@pos/core';
import { currentLanguage, type Language } from './language';
import { backupsFieldText } from './refusals/backups';
import { certificationFieldText } from './refusals/certification';
import { expensesFieldText } from './refusals/expenses';
import { filingsFieldText } from './refusals/filings';
import { issuingFieldText } from './refusals/issuing';
import { paymentsFieldText } from './refusals/payments';
import { purchasesFieldText } from './refusals/purchases';
import { receivingFieldText } from './refusals/receiving';
import { signingFieldText } from './refusals/signing';
import { spreadsheetsFieldText } from './refusals/spreadsheets';
import { stockFieldText } from './refusals/stock';
import { taxpayersFieldText } from './refusals/taxpayers';
import { teamFieldText } from './refusals/team';
import { defineText } from './text';

const fieldErrors = defineText<Record<FieldErrorCode, string>>({
  es: {
    ...issuingFieldText.es,
    ...certificationFieldText.es,
    ...receivingFieldText.es,
    ...filingsFieldText.es,
    ...teamFieldText.es,
    ...signingFieldText.es,
    ...backupsFieldText.es,
    ...expensesFieldText.es,
    ...stockFieldText.es,
    ...purchasesFieldText.es,
    ...paymentsFieldText.es,
    ...spreadsheetsFieldText.es,
    ...taxpayersFieldText.es,
    required: 'Complete este campo.',
    invalid: 'Este valor no es válido.',
    unknown_field: 'El servidor no reconoce este campo. Actualice la aplicación.',
    too_short: 'Es demasiado corto.',
    too_long: 'Es demasiado largo.',
    too_small: 'El valor es demasiado bajo.',
    too_large: 'El valor es demasiado alto.',
    too_many: 'Hay demasiados elementos.',
    duplicate: 'Ya está en uso. Escriba otro.',
    not_found: 'Ya no existe. Elija otro.',
    amount_format: 'Escriba un monto con hasta 2 decimales, como 450.00.',
    cost_format: 'Escriba un costo con hasta 4 decimales, como 380.125.',
    quantity_format: 'Escriba una cantidad con hasta 2 decimales, como 0.5.',
    not_positive: 'Debe ser mayor que cero.',
    whole_number: 'Escriba un número entero.',
    date_format: 'Escriba una fecha válida, como 31/01/2027.',
    date_in_past: 'Esa fecha ya pasó.',
    period_reversed: 'No puede ser anterior a la fecha inicial.',
    period_too_long: 'El período no puede pasar de 366 días.',
    email_format: 'Escriba un correo válido, como nombre@ejemplo.com.',
    phone_format: 'Escriba los 10 dígitos, como 809-555-0100.',
    password_too_short: 'Use al menos 10 caracteres.',
    wrong_password: 'La contraseña no es correcta.',
    pin_format: 'Use de 4 a 6 dígitos.',
    tax_id_format: 'Escriba un RNC de 9 dígitos o una cédula de 11.',
    tax_id_check_digit: 'El dígito verificador no coincide. Revise el RNC o la cédula.',
    tax_id_placeholder: 'Ese número es de relleno. Escriba el RNC o la cédula real.',
    rnc_locked: 'El RNC no se puede cambiar con el negocio ya autorizado.',
    exports_only: 'El 0 % es solo para exportaciones. Elija «Exento».',
    one_id_only: 'Escriba el RNC o cédula, o el documento extranjero, no los dos.',
    paper_ncf_format: 'Debe ser B01, B02, B14, B15 o B16 y ocho dígitos.',
    paper_type: 'No es el tipo que reemplaza a ese comprobante de papel.',
    paper_date: 'Debe estar entre el día de la autorización y hoy.',
    service_has_no_stock: 'Un servicio no lleva inventario.',
    range_reversed: 'No puede ser menor que el próximo número.',
    range_overlaps: 'Se cruza con otra secuencia de este tipo.',
    number_used: 'Ese número ya se usó.',
    type_locked: 'El tipo no se puede cambiar porque la secuencia ya se usó.',
    certificate_unreadable: 'El archivo no es un certificado .p12.',
    certificate_password: 'La contraseña no abre este certificado.',
    certificate_no_key: 'El archivo no trae la llave privada RSA con su certificado.',
    certificate_expired: 'El certificado está vencido. Cargue uno vigente.',
    certificate_not_yet_valid: 'El certificado todavía no está vigente.',
  },
  en: {
    ...issuingFieldText.en,
    ...certificationFieldText.en,
    ...receivingFieldText.en,
    ...filingsFieldText.en,
    ...teamFieldText.en,
    ...signingFieldText.en,
    ...backupsFieldText.en,
    ...expensesFieldText.en,
    ...stockFieldText.en,
    ...purchasesFieldText.en,
    ...paymentsFieldText.en,
    ...spreadsheetsFieldText.en,
    ...taxpayersFieldText.en,
    required: 'Fill in this field.',
    invalid: 'This value is not valid.',
    unknown_field: 'The server does not know this field. Update the app.',
    too_short: 'This is too short.',
    too_long: 'This is too long.',
    too_small: 'The value is too low.',
    too_large: 'The value is too high.',
    too_many: 'There are too many entries.',
    duplicate: 'This is already in use. Enter another.',
    not_found: 'This no longer exists. Choose another.',
    amount_format: 'Enter an amount with up to 2 decimals, like 450.00.',
    cost_format: 'Enter a cost with up to 4 decimals, like 380.125.',
    quantity_format: 'Enter a quantity with up to 2 decimals, like 0.5.',
    not_positive: 'It must be above zero.',
    whole_number: 'Enter a whole number.',
    date_format: 'Enter a real date, like 31/01/2027.',
    date_in_past: 'That date has passed.',
    period_reversed: 'It cannot be before the start date.',
    period_too_long: 'The period cannot be longer than 366 days.',
    email_format: 'Enter a valid e-mail, like name@example.com.',
    phone_format: 'Enter all 10 digits, like 809-555-0100.',
    password_too_short: 'Use at least 10 characters.',
    wrong_password: 'The password is wrong.',
    pin_format: 'Use 4 to 6 digits.',
    tax_id_format: 'Enter a 9-digit RNC or an 11-digit cédula.',
    tax_id_check_digit: 'The check digit does not match. Check the RNC or cédula.',
    tax_id_placeholder: 'That number is a placeholder. Enter the real RNC or cédula.',
    rnc_locked: 'The RNC cannot change once the business is authorized.',
    exports_only: '0 % is for exports only. Choose “Exempt”.',
    one_id_only: 'Give the RNC or cédula, or the foreign id, not both.',
    paper_ncf_format: 'It must be B01, B02, B14, B15 or B16 and eight digits.',
    paper_type: 'It is not the type that replaces that paper receipt.',
    paper_date: 'It must be from the day of the authorisation to today.',
    service_has_no_stock: 'A service has no stock.',
    range_reversed: 'It cannot be below the next number.',
    range_overlaps: 'It overlaps another range of this type.',
    number_used: 'That number has already been used.',
    type_locked: 'The type cannot change because the range has been used.',
    certificate_unreadable: 'The file is not a .p12 certificate.',
    certificate_password: 'The password does not open this certificate.',
    certificate_no_key: 'The file has no RSA private key with its certificate.',
    certificate_expired: 'The certificate has expired. Upload a current one.',
    certificate_not_yet_valid: 'The certificate is not valid yet.',
  },
});

/** A message that is no code is taken as already worded, so a form can set an error of its own. */
export function fieldErrorText(code: string, language: Language = currentLanguage()): string {
  const phrases = fieldErrors[language];
  if (Object.hasOwn(phrases, code)) return phrases[code as FieldErrorCode];
  return /^[a-z_]*$/.test(code) ? phrases.invalid : code;
}

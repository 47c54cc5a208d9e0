export { commonText } from './common';
export { errorText, refusalText } from './errors';
export { fieldErrorText } from './field-errors';
export { currentLanguage, setLanguage, useLanguage } from './language';
export { termsText } from './terms';
export { textOf, useText } from './text';

export { commonText } from './common';
export { errorText, refusalText } from './errors';
export { fieldErrorText } from './field-errors';
export { currentLanguage, type Language, setLanguage, useLanguage } from './language';
export { termsText } from './terms';
export { type Catalogue, defineText, textOf, useText } from './text';

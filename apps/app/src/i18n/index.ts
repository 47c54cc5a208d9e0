export { commonText } from './common';
export { fieldErrorText } from './field-errors';
export { currentLanguage, type Language, setLanguage, useLanguage } from './language';
export { type Catalogue, defineText, textOf, useText } from './text';

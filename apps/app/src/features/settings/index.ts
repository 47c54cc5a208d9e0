export { BusinessFields, NEW_BUSINESS } from './business-fields';
export { BusinessScreen } from './business-screen';
export { FiscalBanner } from './fiscal-banner';
export { FiscalScreen } from './fiscal-screen';
export { NewBusinessScreen } from './new-business-screen';
export { PhoneScreen } from './phone-screen';
export { PlacesScreen } from './places-screen';
export { readSequenceNumber } from './ranges-section';
export { SettingsScreen } from './settings-screen';

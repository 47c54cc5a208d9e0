export { Modal } from 'react-native';

/** Spread on a control that opens a sheet. */
export const OPENS_DIALOG = {};

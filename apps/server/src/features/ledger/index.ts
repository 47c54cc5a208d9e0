export { spendCredit } from './credits';
export { type Entry, openEntries, postEntries, restateEntry, setOpeningBalances } from './entries';
export { releaseSettlements, type Settlement, settle } from './settlements';

export { spendCredit } from './credits';
export { type Entry, openEntries, postEntries, restateEntry, setOpeningBalances } from './entries';
export { releaseSettlements, settle } from './settlements';

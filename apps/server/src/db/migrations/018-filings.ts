export const filings = `select;`;

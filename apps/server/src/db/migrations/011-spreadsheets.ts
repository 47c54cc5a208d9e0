export const spreadsheets = `select;`;

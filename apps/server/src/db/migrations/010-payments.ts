export const payments = `select;`;

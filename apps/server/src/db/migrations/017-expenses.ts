export const expenses = `select;`;

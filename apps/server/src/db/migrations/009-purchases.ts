export const purchases = `select;`;

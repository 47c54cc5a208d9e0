export const stock = `select;`;

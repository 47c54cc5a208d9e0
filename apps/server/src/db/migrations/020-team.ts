export const team = `select;`;

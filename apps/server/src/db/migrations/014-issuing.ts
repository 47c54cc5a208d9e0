export const issuing = `select;`;

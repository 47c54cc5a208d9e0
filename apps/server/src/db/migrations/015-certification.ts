export const certification = `select;`;

export const insights = `select;`;

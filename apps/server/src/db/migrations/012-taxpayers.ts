export const taxpayers = `select;`;

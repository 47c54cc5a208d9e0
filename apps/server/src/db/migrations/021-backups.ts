export const backups = `select;`;

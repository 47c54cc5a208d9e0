export const receiving = `select;`;

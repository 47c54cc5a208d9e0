export const routes = {};

export const tables = {};

export async function fill(_shop, _made) {}

import { queries } from '@pos/core';

/** The server's list, newest first. */
export const documentsOf = async (shop, filter = {}) => (await shop.admin.call(queries.listDocuments, filter)).items;

/** The same documents in full. */
export const salesOf = async (shop) =>
  Promise.all((await documentsOf(shop)).map(({ id }) => shop.admin.call(queries.getDocument, { id })));

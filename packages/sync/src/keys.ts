export interface Owner {
  businessId: string;
  userId: string;
}

export const QUEUES = 'queue/';
export const EXPIRIES = 'expiry/';

export type Keys = Record<
  'queue' | 'history' | 'claims' | 'expiry' | 'unproven' | 'replayed' | 'head' | 'blocks' | 'contact',
  string
>;

/** Where one person's records for one business are kept. Each ends in a slash, so none is a prefix of another's. */
export function keysOf({ businessId, userId }: Owner): Keys {
  const owner = `${businessId}/${userId}/`;
  return {
    queue: QUEUES + owner,
    history: `history/${owner}`,
    claims: `claims/${owner}`,
    expiry: EXPIRIES + owner,
    unproven: `unproven/${owner}`,
    replayed: `replayed/${owner}`,
    head: `cache/${owner}head/`,
    blocks: `cache/${owner}blocks/`,
    contact: `cache/${owner}contact/`,
  };
}

import type { Email } from '@pos/core';
import type { Generated } from 'kysely';
import type { Entity } from './columns';

export interface PaymentsTables {
  emails: Entity & {
    document_id: string;
    author_id: Generated<string>;
    address: string;
    status: Email['status'];
    requested_at: Date;
    due_at: Date;
  };
}

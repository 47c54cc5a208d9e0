import type { AuditAction, AuditTopic, Email } from '@pos/core';
import type { Generated } from 'kysely';
import type { Owned } from './columns';

export interface TeamTables {
  sign_in_codes: {
    id: string;
    user_id: string;
    device_id: string | null;
    invited_to: string | null;
    misses: Generated<number>;
    expires_at: Date;
    mail_status: Email['status'] | null;
    due_at: Date | null;
  };
  audit_events: Owned & {
    id: Generated<number>;
    at: Generated<Date>;
    author_id: Generated<string | null>;
    author_name: Generated<string | null>;
    via: Generated<string | null>;
    topic: AuditTopic;
    action: AuditAction;
    subject: string;
    search_key: string;
    detail: string | null;
    before: string | null;
    after: string | null;
  };
}

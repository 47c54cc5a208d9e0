import type { CertificationStep, DgiiMessage, EcfFields, TestDocument, TestSet } from '@pos/core';
import type { TestCase } from '@pos/dgii';
import type { Generated } from 'kysely';
import type { JsonArray, Owned } from './columns';

export interface CertificationTables {
  certification_steps: Owned & { step: CertificationStep; done: boolean };
  test_sets: Owned & {
    id: string;
    kind: TestSet['kind'];
    file_name: string | null;
    status: TestSet['status'] | 'replaced';
    trouble: string | null;
    due_at: Date;
  };
  test_documents: Owned & {
    id: string;
    set_id: string;
    position: number;
    format: TestCase['format'];
    encf: string;
    total: string;
    fields: EcfFields;
    summary: EcfFields | null;
    xml: string | null;
    summary_xml: string | null;
    security_code: string | null;
    status: Generated<TestDocument['status']>;
    track_id: string | null;
    polls: Generated<number>;
    messages: JsonArray<DgiiMessage>;
  };
}

import type { Certificate, Day, Reserve, SigningEnding, TillEcfType } from '@pos/core';
import type { Generated } from 'kysely';
import type { Entity, JsonArray, Owned } from './columns';

export interface SigningTables {
  signing_registers: Entity & {
    register_id: string;
    device_id: string;
    device_name: string;
    certificate: Certificate;
    fingerprints: JsonArray<string>;
    reserve: Reserve;
    enrolled_at: Date;
    history_id: string | null;
    found_behind_at: Date | null;
    ending: SigningEnding | null;
    ended_at: Date | null;
  };
  number_blocks: Entity & {
    signing_register_id: string;
    sequence_id: string;
    ecf_type: TillEcfType;
    start_number: number;
    next_number: number;
    end_number: number;
    used_count: Generated<number>;
    expires_on: Day | null;
    ending: 'voided' | 'set_aside' | null;
  };
  provisional_slips: Owned & { last_at: Date };
}

import type { Generated } from 'kysely';
import type { Owned } from './columns';

export interface BackupsTables {
  backup_runs: {
    id: Generated<string>;
    started_at: Date;
    size_bytes: number | null;
    failure: 'disk_full' | 'other' | null;
  };
  restores: Owned & { backup_at: Date; restored_at: Date; confirmed_at: Date | null; confirmed_by_name: string | null };
  restored_ranges: Owned & {
    sequence_id: string;
    first_unknown: number;
    tills_highest: number | null;
    dgii_highest: number | null;
    dgii_asked: Generated<boolean>;
    resumed_at: number | null;
  };
  restored_devices: Owned & { device_id: string; name: string; person_name: string; reported_at: Date | null };
}

import { queries, type Shift } from '@pos/core';
import { useState } from 'react';
import { termsText, useText } from '@/i18n';
import { shellText } from '@/i18n/shell';
import { shiftsText } from '@/i18n/shifts';
import { Screen, Tabs } from '@/ui';
import { ExportButton } from '../spreadsheets';
import { ShiftList } from './shift-list';

export function ShiftListScreen() {
  const t = useText(shiftsText);
  const terms = useText(termsText);
  const title = useText(shellText).places.shifts;
  const [status, setStatus] = useState<Shift['status'] | ''>('');
  const filters = [
    { value: '', label: terms.all },
    { value: 'open', label: t.filters.open },
    { value: 'closed', label: t.filters.closed },
  ] as const;
  return (
    <Screen
      title={title}
      back="/"
      scroll={false}
      actions={<ExportButton endpoint={queries.exportShifts} title={title} filters={{ status: status || undefined }} />}
      toolbar={<Tabs label={terms.status} options={filters} value={status} onChange={setStatus} />}
    >
      <ShiftList filters={{ status: status || undefined }} />
    </Screen>
  );
}

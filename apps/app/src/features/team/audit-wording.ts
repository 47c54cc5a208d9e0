import { type AuditEvent, formatDay, formatMoney, groupThousands } from '@pos/core';
import { termsText, textOf } from '@/i18n';
import { auditText } from '@/i18n/audit';

const named = (names: Record<string, string>, key: string): string => names[key] ?? key;

function wordValue({ action, topic }: AuditEvent, value: string): string {
  const [t, terms] = [textOf(auditText), textOf(termsText)];
  if (topic === 'team') return named(terms.roles, value);
  switch (action) {
    case 'price':
    case 'agreed_price':
      return formatMoney(value);
    case 'tax':
      return named(terms.taxes, value);
    case 'price_mode':
      return named(t.priceModes, value);
    case 'stock':
      return groupThousands(value);
    case 'range_expiry':
    case 'certificate':
      return t.expires(formatDay(value));
    default:
      return value;
  }
}

/** "RD$450.00 → RD$500.00", or only the new value where there was none. */
export function wordValues(event: AuditEvent): string {
  const { before, after } = event;
  if (before === null) return after === null ? '' : wordValue(event, after);
  return `${wordValue(event, before)} → ${after === null ? textOf(auditText).none : wordValue(event, after)}`;
}

/** How it was changed, where there are several ways. */
export function wordWay({ via }: AuditEvent): string | undefined {
  const ways: Record<string, string> = textOf(auditText).ways;
  return ways[via ?? ''];
}

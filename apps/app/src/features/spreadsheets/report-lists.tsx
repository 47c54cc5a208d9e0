import { groupThousands, type ImportReport } from '@pos/core';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useText } from '@/i18n';
import { spreadsheetsText } from '@/i18n/spreadsheets';
import { Amount, Column, Divider, EmptyState, Row, Section, StatusChip, spacing, Text, useIsRoomy } from '@/ui';
import { useWording } from './wording';

const COUNTS = ['created', 'updated', 'unchanged', 'skipped'] as const;

export function Counts({ report }: { report: ImportReport }) {
  const t = useText(spreadsheetsText);
  const isRoomy = useIsRoomy();
  return (
    <Row wrap gap="md">
      {COUNTS.map((name) => (
        <View accessible key={name} style={isRoomy ? styles.fill : styles.half}>
          <Amount variant="title" align="left" color={name === 'skipped' && report.skipped > 0 ? 'error' : undefined}>
            {groupThousands(String(report[name]))}
          </Amount>
          <Text variant="secondary">{(report.saved ? t.savedCounts : t.counts)[name]}</Text>
        </View>
      ))}
    </Row>
  );
}

interface Line {
  key: string;
  title: string;
  detail: ReactNode;
  aside?: ReactNode;
}

/** Unlike a table's rows, these never cut their text short: it is what the person came to read. */
function Lines({ label, lines, isPartial }: { label: string; lines: Line[]; isPartial: boolean }) {
  const t = useText(spreadsheetsText);
  return (
    <>
      <Section padded={false}>
        <View role="list" aria-label={label}>
          {lines.map(({ key, title, detail, aside }, index) => (
            <View role="listitem" key={key}>
              {index > 0 && <Divider />}
              <Column gap="xs" style={styles.line}>
                <Row>
                  <Text variant="strong" style={styles.fill}>
                    {title}
                  </Text>
                  {aside}
                </Row>
                {detail}
              </Column>
            </View>
          ))}
        </View>
      </Section>
      {isPartial && <Text variant="secondary">{t.firstOnly(lines.length)}</Text>}
    </>
  );
}

export function ProblemList({ report: { problems, skipped, blocked, problemCodes } }: { report: ImportReport }) {
  const [t, wording] = [useText(spreadsheetsText), useWording()];
  const lines = problems.map((problem, index) => ({
    key: String(index),
    title: t.place(problem.row, wording.column(problem)),
    detail: (
      <Text>
        {problem.value ? <Text color="error">{`«${problem.value}» `}</Text> : null}
        {wording.problem(problem)}
      </Text>
    ),
  }));
  const isComplete =
    blocked || problemCodes.includes('column_missing') || new Set(problems.map(({ row }) => row)).size === skipped;
  return <Lines label={t.tabs.problems} lines={lines} isPartial={!isComplete} />;
}

export function ChangeList({ report: { changes, created, updated } }: { report: ImportReport }) {
  const [t, wording] = [useText(spreadsheetsText), useWording()];
  if (changes.length === 0) return <EmptyState icon="equal" title={t.nothingChanges} />;
  const lines = changes.map((change) => ({
    key: String(change.row),
    title: t.place(change.row, change.name),
    detail: <Text variant="secondary">{wording.change(change)}</Text>,
    aside:
      change.action === 'create' ? (
        <StatusChip tone="success" icon="plus" label={t.actions.create} />
      ) : (
        <StatusChip tone="warning" icon="pencil-outline" label={t.actions.update} />
      ),
  }));
  return <Lines label={t.tabs.changes} lines={lines} isPartial={changes.length < created + updated} />;
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  half: { flexGrow: 1, flexBasis: '40%' },
  line: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});

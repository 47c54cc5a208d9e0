import {
  type Document,
  fromHundredths,
  type Hundredths,
  isComposed,
  qtyLeft,
  qtyToBill,
  type StoredLine,
  toHundredths,
} from '@pos/core';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useText } from '@/i18n';
import { documentDetailText } from '@/i18n/document-detail';
import { documentTypesText } from '@/i18n/document-types';
import { Amount, Button, Row, Section, sizes, spacing, Text, useAppTheme, useIsWide } from '@/ui';

/** More would bury the actions below. */
const SHOWN_AT_FIRST = 6;

type Figure = [title: string, of: (line: StoredLine) => Hundredths];

/** Line by line: what is still to deliver or to bill, or what has been returned. */
export function LineProgress({ document: { type, status, lines } }: { document: Document }) {
  const [t, names, { colors }] = [useText(documentDetailText), useText(documentTypesText), useAppTheme()];
  const cell = { width: useIsWide() ? 76 : 56 };
  const [isWhole, setIsWhole] = useState(false);
  if (type === 'quote' || !isComposed(type) || status === 'draft' || status === 'void') return null;
  const shown = type === 'invoice' ? lines.filter(({ taken }) => toHundredths(taken) > 0) : lines;
  if (shown.length === 0) return null;
  const byType: Record<typeof type, Figure[]> = {
    order: [
      [t.toDeliver, qtyLeft],
      [t.toBill, qtyToBill],
    ],
    delivery: [[t.toBill, qtyToBill]],
    invoice: [[t.returned, ({ taken }) => toHundredths(taken)]],
  };
  return (
    <Section padded={false} title={t.progress[type]}>
      <View role="table" aria-label={t.progress[type]}>
        <Row role="row" style={[styles.row, { backgroundColor: colors.surfaceVariant }]}>
          <Text role="columnheader" variant="tableHead" style={styles.fill}>
            {names.description}
          </Text>
          {[names.qty, ...byType[type].map(([title]) => title)].map((title) => (
            <Text key={title} role="columnheader" variant="tableHead" align="right" style={cell}>
              {title}
            </Text>
          ))}
        </Row>
        {(isWhole ? shown : shown.slice(0, SHOWN_AT_FIRST)).map((line) => (
          <Row key={line.id} role="row" style={[styles.row, styles.ruled, { borderColor: colors.outlineVariant }]}>
            <Text role="cell" numberOfLines={3} style={styles.fill}>
              {line.description}
            </Text>
            <Amount role="cell" style={cell}>
              {line.qty}
            </Amount>
            {byType[type].map(([title, of]) => (
              <Amount key={title} role="cell" variant={of(line) > 0 ? 'strong' : 'secondary'} style={cell}>
                {fromHundredths(of(line))}
              </Amount>
            ))}
          </Row>
        ))}
      </View>
      {!isWhole && shown.length > SHOWN_AT_FIRST && (
        <Button variant="text" label={t.showAllLines(shown.length)} onPress={() => setIsWhole(true)} />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  ruled: { borderTopWidth: sizes.rule },
});

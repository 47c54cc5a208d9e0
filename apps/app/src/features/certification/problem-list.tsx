import type { TestSetReport } from '@pos/core';
import { View } from 'react-native';
import { useText } from '@/i18n';
import { testSetsText } from '@/i18n/test-sets';
import { Notice, Text } from '@/ui';
import { RuledRow } from './ruled-row';

export function ProblemList({ fileName, problems, problemCount }: TestSetReport & { fileName: string }) {
  const t = useText(testSetsText);
  const rows = problems.map((problem, index) => ({ ...problem, key: index }));
  return (
    <View>
      <Notice tone="error" title={t.problemsTitle(problemCount, fileName)} message={t.problemsHelp} />
      {rows.map(({ key, code, sheet, row, column, heading, value, expected }) => (
        <RuledRow key={key}>
          <Text variant="secondary">{t.where(sheet, row, column)}</Text>
          <Text variant="strong">{[heading, value].filter(Boolean).join(': ')}</Text>
          <Text>{expected ? t.mustBe(expected) : t.problems[code]}</Text>
        </RuledRow>
      ))}
      {problemCount > problems.length && (
        <Text variant="secondary">{t.moreProblems(problemCount - problems.length)}</Text>
      )}
    </View>
  );
}

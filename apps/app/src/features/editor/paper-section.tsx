import { useText } from '@/i18n';
import { editorText } from '@/i18n/editor';
import { DateInput, FormRow, Notice, Section, TextInput } from '@/ui';
import type { DocumentForm } from './form';

type Paper = NonNullable<DocumentForm['paper']>;

interface PaperProps {
  paper: Paper;
  errors: Partial<Record<string, string>>;
  onChange(paper: Paper): void;
}

export function PaperSection({ paper, errors, onChange }: PaperProps) {
  const t = useText(editorText);
  return (
    <Section>
      <Notice tone="info" message={t.paperAllowed} />
      <FormRow>
        <TextInput
          kind="code"
          autoCapitalize="characters"
          maxLength={13}
          label={t.paperNcf}
          placeholder="B0100000001"
          value={paper.ncf}
          error={errors['paper.ncf']}
          onChange={(ncf) => onChange({ ...paper, ncf })}
        />
        <DateInput
          label={t.paperDay}
          helper={t.paperDayHelp}
          value={paper.issuedOn}
          error={errors['paper.issuedOn']}
          onChange={(issuedOn) => onChange({ ...paper, issuedOn })}
        />
      </FormRow>
    </Section>
  );
}

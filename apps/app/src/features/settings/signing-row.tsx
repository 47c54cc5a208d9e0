import { router } from 'expo-router';
import { useText } from '@/i18n';
import { signingText } from '@/i18n/signing';
import { ListRow } from '@/ui';

export function SigningRow() {
  const t = useText(signingText);
  return (
    <ListRow icon="draw-pen" title={t.title} subtitle={t.about} onPress={() => router.push('/settings/signing')} />
  );
}

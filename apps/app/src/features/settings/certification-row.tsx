import { router } from 'expo-router';
import { useText } from '@/i18n';
import { certificationText } from '@/i18n/certification';
import { ListRow } from '@/ui';

export function CertificationRow() {
  const t = useText(certificationText);
  const open = (): void => router.push('/settings/certification');
  return <ListRow icon="clipboard-check-outline" title={t.title} subtitle={t.about} onPress={open} />;
}

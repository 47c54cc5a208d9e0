import { router } from 'expo-router';
import { commonText, useText } from '@/i18n';
import { EmptyState, Screen } from '@/ui';

export default function NotFound() {
  const t = useText(commonText);
  return (
    <Screen title={t.notFoundTitle}>
      <EmptyState
        icon="map-marker-question-outline"
        title={t.notFound}
        message={t.notFoundHelp}
        action={{ label: t.goHome, onPress: () => router.replace('/') }}
      />
    </Screen>
  );
}

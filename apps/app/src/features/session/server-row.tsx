import { Redirect, router } from 'expo-router';
import { useServerUrl } from '@/data';
import { useText } from '@/i18n';
import { phonesText } from '@/i18n/phones';
import { connection } from '@/platform/connection';
import { ListRow, Section } from '@/ui';

/** A phone's server, and the way to change it. A phone that has none is sent to choose one; a browser shows nothing. */
export function ServerRow() {
  const t = useText(phonesText);
  const url = useServerUrl();
  if (!connection.setServerUrl) return null;
  if (!url) return <Redirect href="/server" />;
  return (
    <Section padded={false}>
      <ListRow icon="server-network" title={t.change} subtitle={url} onPress={() => router.push('/server')} />
    </Section>
  );
}

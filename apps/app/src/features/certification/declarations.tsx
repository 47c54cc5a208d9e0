import { DECLARED_SOFTWARE, type DgiiEnvironment, receptionUrls } from '@pos/core';
import { View } from 'react-native';
import { useBusiness } from '@/data';
import { useText } from '@/i18n';
import { certificationText } from '@/i18n/certification';
import { connection } from '@/platform/connection';
import { copyText } from '@/platform/copy';
import { IconButton, Notice, Text, toast } from '@/ui';
import { RuledRow } from './ruled-row';

function Declared({ label, value, note }: { label: string; value: string; note?: string }) {
  const t = useText(certificationText);
  async function copy(): Promise<void> {
    if (await copyText(value)) toast(t.copied);
  }
  return (
    <RuledRow end={<IconButton icon="content-copy" color="primary" label={t.copy(label)} onPress={copy} />}>
      <Text variant="secondary">{label}</Text>
      <Text variant="strong" selectable>
        {value}
      </Text>
      {note ? <Text variant="secondary">{note}</Text> : null}
    </RuledRow>
  );
}

export function Software() {
  const t = useText(certificationText);
  return (
    <View>
      <Declared label={t.software} value={DECLARED_SOFTWARE.name} />
      <Declared label={t.version} value={DECLARED_SOFTWARE.version} />
    </View>
  );
}

/** The portal takes the base of each address, and adds the fixed path itself. */
export function Addresses({ environment }: { environment: DgiiEnvironment }) {
  const t = useText(certificationText);
  const { id, publicUrl } = useBusiness();
  const { base, ...urls } = receptionUrls(publicUrl ?? connection.serverUrl(), id, environment);
  const added = (url: string): string => t.portalAdds(url.slice(base.length));
  return (
    <>
      {!publicUrl?.startsWith('https://') && <Notice tone="warning" message={t.notPublic} />}
      <View>
        <Declared label={t.urls.reception} value={base} note={added(urls.reception)} />
        <Declared label={t.urls.approval} value={base} note={added(urls.approval)} />
        <Declared label={t.urls.authentication} value={base} note={added(urls.seed)} />
      </View>
    </>
  );
}

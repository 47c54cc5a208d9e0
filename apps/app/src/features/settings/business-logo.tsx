import { commands, logoUri, MAX_LOGO_BYTES, MAX_LOGO_FILE_MEGABYTES, Refused } from '@pos/core';
import { base64 } from '@scure/base';
import { useState } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { useBusiness, useCall, useIsOnline, useLogo, useTask } from '@/data';
import { fieldErrorText, useText } from '@/i18n';
import { logoText } from '@/i18n/logo';
import { pickFile } from '@/platform/files';
import { shrinkPicture } from '@/platform/pictures';
import { Button, Notice, Row, Section, sizes, spacing, toast, useAppTheme } from '@/ui';

/** It is saved at once, apart from the form around it. */
export function LogoSection() {
  const t = useText(logoText);
  const { colors } = useAppTheme();
  const [call, task, logo, isOnline, { logoId }] = [useCall(), useTask(), useLogo(), useIsOnline(), useBusiness()];
  const [problem, setProblem] = useState<string | null>(null);

  /** Gives what is wrong with the file, if anything. */
  async function upload(bytes: Uint8Array): Promise<string | null> {
    if (bytes.length > MAX_LOGO_FILE_MEGABYTES * 1024 * 1024) return t.tooLarge(MAX_LOGO_FILE_MEGABYTES);
    const small = bytes.length > 0 && (await shrinkPicture(bytes, MAX_LOGO_BYTES));
    if (!small) return fieldErrorText('logo_unreadable');
    if (small.length > MAX_LOGO_BYTES) return fieldErrorText('logo_too_large');
    try {
      await call(commands.saveLogo, { file: base64.encode(small) });
    } catch (error) {
      const [refused] = error instanceof Refused && error.problem.code === 'invalid_input' ? error.problem.errors : [];
      if (refused) return fieldErrorText(refused.code);
      throw error;
    }
    toast(t.saved, { tone: 'success' });
    return null;
  }
  async function choose(): Promise<void> {
    setProblem(null);
    const picked = await pickFile();
    if (picked) await task.run(async () => setProblem(await upload(picked.bytes)));
  }
  async function remove(): Promise<void> {
    setProblem(null);
    await call(commands.removeLogo, {});
    toast(t.removed);
  }
  const error = problem ?? task.error;
  return (
    <Section title={t.logo} description={t.help(MAX_LOGO_FILE_MEGABYTES)}>
      <Row wrap gap="lg">
        {logo && (
          <View style={[styles.paper, { borderColor: colors.outlineVariant }]}>
            <Image
              accessibilityLabel={t.logo}
              source={{ uri: logoUri(logo) }}
              resizeMode="contain"
              style={styles.picture}
            />
          </View>
        )}
        <Row wrap>
          <Button
            variant="secondary"
            icon="image-outline"
            label={logoId ? t.change : t.choose}
            loading={task.isRunning}
            disabled={!isOnline}
            onPress={() => choose().catch(() => setProblem(fieldErrorText('logo_unreadable')))}
          />
          {logoId && <Button variant="text" label={t.remove} disabled={!isOnline} onPress={() => task.run(remove)} />}
        </Row>
      </Row>
      {error && <Notice tone="error" message={error} />}
    </Section>
  );
}

const styles = StyleSheet.create({
  paper: { padding: spacing.sm, backgroundColor: '#FFFFFF', borderWidth: sizes.rule, borderRadius: sizes.radius },
  picture: { width: 180, height: 80 },
});

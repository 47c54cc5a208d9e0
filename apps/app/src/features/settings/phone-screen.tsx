import { router } from 'expo-router';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';
import { encode } from 'uqr';
import { readServerAddress, useServerUrl } from '@/data';
import { useText } from '@/i18n';
import { phonesText } from '@/i18n/phones';
import { ListRow, Notice, Screen, Section, Text, TextInput } from '@/ui';

const QR_SIZE = 240;

/** Black on white in any theme, which is what every reader expects. */
function QrCode({ text, label }: { text: string; label: string }) {
  const { data, size } = encode(text, { ecc: 'M', border: 4 });
  const path = data.flatMap((row, y) => row.map((isDark, x) => (isDark ? `M${x} ${y}h1v1h-1z` : ''))).join('');
  return (
    <View accessible role="img" aria-label={label} style={styles.code}>
      <Svg width={QR_SIZE} height={QR_SIZE} viewBox={`0 0 ${size} ${size}`}>
        <Rect width={size} height={size} fill="#FFFFFF" />
        <Path d={path} fill="#000000" />
      </Svg>
    </View>
  );
}

/** The address can be changed, since the one by which this device knows the server may not serve a phone. */
export function PhoneScreen() {
  const t = useText(phonesText);
  const [text, setText] = useState(useServerUrl());
  const address = readServerAddress(text);
  const known = typeof address === 'string' ? undefined : address;
  return (
    <Screen title={t.title} back="/settings" width="form">
      <Section>
        <TextInput
          kind="code"
          inputMode="url"
          label={t.address}
          error={typeof address === 'string' ? t.problems[address] : undefined}
          value={text}
          onChange={setText}
        />
        {known?.isLoopback && <Notice tone="warning" message={t.loopback} />}
        {known && !known.isLoopback && (
          <>
            <QrCode text={known.origin} label={t.codeFor(known.origin)} />
            <Text align="center">{t.steps}</Text>
            <Text variant="secondary" align="center">
              {t.noSecret}
            </Text>
            {!known.isEncrypted && <Notice tone="warning" message={t.unencrypted} />}
          </>
        )}
      </Section>
    </Screen>
  );
}

export function PhoneRow() {
  const t = useText(phonesText);
  return <ListRow icon="qrcode" title={t.title} subtitle={t.about} onPress={() => router.push('/settings/phone')} />;
}

const styles = StyleSheet.create({ code: { alignSelf: 'center' } });

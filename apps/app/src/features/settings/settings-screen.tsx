import { router } from 'expo-router';
import { useBusiness } from '@/data';
import { useText } from '@/i18n';
import { auditText } from '@/i18n/audit';
import { reviewText } from '@/i18n/review';
import { settingsText } from '@/i18n/settings';
import { shellText } from '@/i18n/shell';
import { teamText } from '@/i18n/team';
import { warehousesText } from '@/i18n/warehouses';
import { ListRow, Screen, Section } from '@/ui';
import { BackupsRow } from './backups-screen';
import { CertificationRow } from './certification-row';
import { PhoneRow } from './phone-screen';
import { SigningRow } from './signing-row';

export function SettingsScreen() {
  const t = useText(settingsText);
  const places = useText(warehousesText);
  const review = useText(reviewText);
  const [team, audit] = [useText(teamText), useText(auditText)];
  return (
    <Screen title={useText(shellText).places.settings} back="/" width="form">
      <Section title={t.groups.shop} padded={false}>
        <ListRow
          icon="storefront-outline"
          title={t.business}
          subtitle={t.businessAbout}
          onPress={() => router.push('/settings/business')}
        />
        <ListRow
          icon="warehouse"
          title={places.title}
          subtitle={places.about}
          onPress={() => router.push('/settings/warehouses')}
        />
        <ListRow
          icon="store-plus-outline"
          title={team.newBusiness}
          subtitle={team.newBusinessAbout}
          onPress={() => router.push('/settings/new-business')}
        />
      </Section>
      <Section title={t.groups.dgii} padded={false}>
        <ListRow
          icon="file-certificate-outline"
          title={t.fiscal}
          subtitle={t.certStatuses[useBusiness().certStatus]}
          onPress={() => router.push('/settings/fiscal')}
        />
        <CertificationRow />
        <SigningRow />
      </Section>
      <Section title={t.groups.people} padded={false}>
        <ListRow
          icon="account-group-outline"
          title={team.title}
          subtitle={team.about}
          onPress={() => router.push('/settings/team')}
        />
        <ListRow
          icon="devices"
          title={team.devices}
          subtitle={team.devicesAbout}
          onPress={() => router.push('/settings/devices')}
        />
        <PhoneRow />
      </Section>
      <Section title={t.groups.control} padded={false}>
        <ListRow
          icon="flag-outline"
          title={review.title}
          subtitle={review.about}
          onPress={() => router.push('/review')}
        />
        <ListRow
          icon="history"
          title={audit.title}
          subtitle={audit.about}
          onPress={() => router.push('/settings/audit')}
        />
        <BackupsRow />
      </Section>
    </Screen>
  );
}

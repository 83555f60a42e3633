import type { ProviderProfile } from '@dlt/domain/contract/providers';
import { expiriesOf, soonestExpiry } from '@dlt/domain/expiry';
import { validityOn } from '@dlt/domain/verification';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Empty } from '@/components/Empty';
import { Icon } from '@/components/Icon';
import { Column } from '@/components/Layout';
import { ListRow } from '@/components/ListRow';
import { Loaded } from '@/components/Loaded';
import { Screen } from '@/components/Screen';
import { STANDING_LOOKS } from '@/components/StandingBadge';
import { Heading, Text } from '@/components/Text';
import { PHOTO_ICONS } from '@/constants/photoIcons';
import { radii, signals } from '@/constants/theme';
import { useFormats } from '@/hooks/useFormats';
import { useStanding } from '@/hooks/useStanding';
import { useToday } from '@/hooks/useToday';
import { useGetMyProviderQuery } from '@/store/account';
import { failureOf } from '@/utils/failure';
import { ReviewNews } from './ReviewNews';

interface OfProvider {
  provider: ProviderProfile;
}

export function StandingScreen(): ReactNode {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const query = useGetMyProviderQuery();

  return (
    <Screen
      title={t('shell.more.standing')}
      footer={query.data && <NextStep provider={query.data} />}
    >
      {failureOf(query.error).status === 404 ? (
        <Empty icon="shield-checkmark-outline" message={t('onboarding.notApplied')}>
          <Button label={t('shell.more.apply')} onPress={() => navigate('Apply')} />
        </Empty>
      ) : (
        <Loaded query={query}>
          {(provider) => (
            <>
              <Verdict provider={provider} />
              <ReviewNews provider={provider} />
              <Details provider={provider} />
            </>
          )}
        </Loaded>
      )}
    </Screen>
  );
}

function Verdict({ provider }: OfProvider): ReactNode {
  const { standing, title, message } = useStanding(provider);
  const { signal, icon } = STANDING_LOOKS[standing];
  const { text, line, wash } = signals[signal];
  return (
    <Column align="center" gap={8}>
      <View style={[styles.seal, { borderColor: line, backgroundColor: wash }]}>
        <Icon name={icon} size={36} colour={text} />
      </View>
      <Heading centred size="title">
        {title}
      </Heading>
      <Text centred tone="muted">
        {message}
      </Text>
    </Column>
  );
}

function Details({ provider }: OfProvider): ReactNode {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const formats = useFormats();
  const today = useToday();
  const verified = provider.status === 'verified';
  const shown = verified ? provider : (provider.application?.credentials ?? provider);
  const { make, model, plate } = shown.vehicle;

  const documents = expiriesOf(shown).map(({ document, expires }) => ({
    step: document,
    detail: t(`onboarding.validity.${validityOn(today, expires)}`, { date: formats.date(expires) }),
  }));
  const parts = [
    { step: 'portrait' as const, detail: shown.name },
    ...documents,
    { step: 'vehicle' as const, detail: `${make} ${model} · ${plate}` },
  ];

  return (
    <Column gap={8}>
      <Heading size="body">{t(verified ? 'onboarding.checked' : 'onboarding.sent')}</Heading>
      <Card style={styles.parts}>
        {parts.map(({ step, detail }) => (
          <ListRow
            key={step}
            icon={PHOTO_ICONS[step]}
            title={t(`onboarding.part.${step}`)}
            detail={detail}
            onPress={() => navigate('Apply', { step })}
          />
        ))}
      </Card>
    </Column>
  );
}

function NextStep({ provider }: OfProvider): ReactNode {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { standing } = useStanding(provider);
  const { application, kind } = provider;

  if (application?.reason)
    return <Button label={t('onboarding.mend')} onPress={() => navigate('Apply')} />;
  if (!application && standing !== 'verified') {
    const step = soonestExpiry(provider).document;
    return <Button label={t('onboarding.renew')} onPress={() => navigate('Apply', { step })} />;
  }
  if (standing === 'pending' && kind === 'instructor') {
    return <Button label={t('onboarding.setHours')} onPress={() => navigate('WeeklyHours')} />;
  }
  return (
    <Button
      label={t('onboarding.toDashboard')}
      onPress={() => navigate('Tabs', { screen: 'Dashboard' }, { pop: true })}
    />
  );
}

const styles = StyleSheet.create({
  seal: { padding: 18, marginVertical: 4, borderWidth: 1, borderRadius: radii.pill },
  parts: { gap: 0, paddingVertical: 4 },
});

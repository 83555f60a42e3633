import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Loaded } from '@/components/Loaded';
import { Screen } from '@/components/Screen';
import { i18n, phoneLanguage } from '@/config/i18n';
import { useAppSelector } from '@/store';
import { useGetMeQuery, useGetPreferencesQuery, useGetRegionQuery } from '@/store/account';
import { failureOf } from '@/utils/failure';
import { Navigation } from './Navigation';
import { FirstProfileScreen } from './screens/account/FirstProfileScreen';

/** Opens the app once the region and the profile are known, asking for a profile if there is none. */
export function SignedIn(): ReactNode {
  const { t } = useTranslation();
  const { me, region, language } = useAppSelector((state) => state.account);
  const regionQuery = useGetRegionQuery();
  const meQuery = useGetMeQuery();
  useGetPreferencesQuery(undefined, { skip: !me });

  useEffect(() => {
    if (language) void i18n.changeLanguage(language);
    return () => void i18n.changeLanguage(phoneLanguage);
  }, [language]);

  if (me && region) return <Navigation />;
  if (!me && failureOf(meQuery.error).status === 404) return <FirstProfileScreen />;
  return (
    <Screen title={t('common.appName')} left={null}>
      <Loaded<unknown> query={me ? regionQuery : meQuery}>{() => null}</Loaded>
    </Screen>
  );
}

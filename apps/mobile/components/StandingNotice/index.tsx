import type { ProviderProfile } from '@dlt/domain/contract/providers';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { Callout } from '@/components/Callout';
import { STANDING_LOOKS } from '@/components/StandingBadge';
import { useMyProvider } from '@/hooks/useAccount';
import { useStanding } from '@/hooks/useStanding';

/** What keeps a provider from working, or soon will. While all is well it shows nothing. */
export function StandingNotice(): ReactNode {
  const provider = useMyProvider();
  return provider && <Notice provider={provider} />;
}

function Notice({ provider }: { provider: ProviderProfile }): ReactNode {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { standing, title, message } = useStanding(provider);
  const renewal = provider.status === 'verified' ? provider.application?.status : undefined;
  if (standing === 'verified' && renewal !== 'rejected') return null;

  const notice =
    renewal === 'rejected'
      ? { ...STANDING_LOOKS.rejected, title: t('onboarding.renewal.rejected'), message: title }
      : {
          ...STANDING_LOOKS[standing],
          title,
          message: renewal ? t('onboarding.renewal.pending') : message,
        };
  return (
    <Callout {...notice}>
      <Button
        variant="outlined"
        label={t('shell.more.standing')}
        onPress={() => navigate('Standing')}
      />
    </Callout>
  );
}

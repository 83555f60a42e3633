import type { ProviderProfile, Standing } from '@dlt/domain/contract/providers';
import { soonestExpiry } from '@dlt/domain/expiry';
import { standingOf } from '@dlt/domain/verification';
import { useTranslation } from 'react-i18next';
import { useFormats } from './useFormats';
import { useToday } from './useToday';

/** Where a provider stands, in words addressed to them. */
export function useStanding(provider: ProviderProfile): {
  standing: Standing;
  title: string;
  message: string;
} {
  const { t } = useTranslation();
  const standing = standingOf(provider, useToday());
  const { document, expires } = soonestExpiry(provider);
  const facts = {
    document: t(`onboarding.document.${document}`),
    date: useFormats().date(expires),
  };
  return {
    standing,
    title: t(`onboarding.standing.${standing}.title`, facts),
    message: t(`onboarding.standing.${standing}.message`, facts),
  };
}

import type { providerCard } from '@dlt/domain/contract/trips';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { z } from 'zod';
import { CertifiedBadge } from '@/components/CertifiedBadge';
import { Column, Row } from '@/components/Layout';
import { Portrait } from '@/components/Portrait';
import { RatingSummary } from '@/components/Stars';
import { Text } from '@/components/Text';
import { scalable } from '@/components/Text/scalable';
import { colours } from '@/constants/theme';

type Provider = z.input<typeof providerCard>;

/** Who is coming and in what, as verified: all that is needed to get into the right car. */
export function ProviderCard({ provider }: { provider: Provider | null }): ReactNode {
  const { t } = useTranslation();
  if (!provider) return null;
  const { name, photoUrl, ratingAvg, ratingCount, certifiedUntil, vehicle } = provider;

  return (
    <Row wrap gap={12} align="flex-start">
      <Portrait photoUrl={photoUrl} size={56} />
      <Column gap={4} grow style={{ flexBasis: scalable(120) }}>
        <Row wrap gap={4} justify="space-between">
          <Text weight="semibold">{name}</Text>
          <Text weight="bold" style={styles.plate}>
            {vehicle.plate}
          </Text>
        </Row>
        <Text size="small" tone="muted">
          {t('tracking.car', vehicle)}
        </Text>
        <Row wrap>
          <RatingSummary ratingAvg={ratingAvg} ratingCount={ratingCount} />
          {certifiedUntil && <CertifiedBadge />}
        </Row>
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  plate: {
    paddingHorizontal: 8,
    paddingVertical: 2,
    borderWidth: 1.5,
    borderColor: colours.ink,
    borderRadius: 6,
    letterSpacing: 0.8,
  },
});

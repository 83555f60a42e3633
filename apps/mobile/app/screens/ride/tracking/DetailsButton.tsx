import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { GlyphButton } from '@/components/Button';

export function DetailsButton({ tripId }: { tripId: string }): ReactNode {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  return (
    <GlyphButton
      icon="receipt-outline"
      label={t('tracking.details')}
      onPress={() => navigate('Trip', { tripId }, { pop: true })}
    />
  );
}

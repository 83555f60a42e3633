import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { GlyphButton } from '@/components/Button';
import { useGoBack } from '@/hooks/useGoBack';

export function BackButton(): ReactNode {
  const { t } = useTranslation();
  return <GlyphButton icon="arrow-back" label={t('common.back')} onPress={useGoBack()} />;
}

import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { GlyphButton } from '@/components/Button';

export function BackButton(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const goBack = (): void =>
    navigation.canGoBack()
      ? navigation.goBack()
      : navigation.dispatch(StackActions.replace('Tabs'));
  return <GlyphButton icon="arrow-back" label={t('common.back')} onPress={goBack} />;
}

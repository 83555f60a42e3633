import { setStringAsync } from 'expo-clipboard';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { announce } from '@/components/Banner';
import { GlyphButton } from '@/components/Button';

export function CopyButton({ text, label }: { text: string; label: string }): ReactNode {
  const { t } = useTranslation();

  async function copy(): Promise<void> {
    const copied = await setStringAsync(text).catch(() => false);
    announce(
      copied
        ? { message: t('settings.copied') }
        : { signal: 'warning', message: t('settings.notCopied') },
    );
  }

  return <GlyphButton icon="copy-outline" label={label} onPress={copy} />;
}

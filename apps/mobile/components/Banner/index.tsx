import { SECOND } from '@dlt/domain/time';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import ToastProvider, { Toast, type ToastSlot } from 'toastify-react-native';
import { GlyphButton } from '@/components/Button';
import { Row } from '@/components/Layout';
import { Tappable } from '@/components/Tappable';
import { Text } from '@/components/Text';
import { colours, columnWidths, radii } from '@/constants/theme';
import { failureOf } from '@/utils/failure';

interface Announcement {
  message: string;
  title?: string;
  signal?: 'success' | 'warning' | 'danger';
  onPress?: () => void;
}

/** Shows a banner at the top for five seconds. */
export function announce(announcement: Announcement): void {
  Toast.show({ props: announcement });
  AccessibilityInfo.announceForAccessibility(announcement.message);
}

export function announceFailure(error: unknown): void {
  announce({ signal: 'danger', message: failureOf(error).message });
}

function Banner({
  props: { message, title, signal = 'success', onPress },
  hide,
}: ToastSlot<Announcement>): ReactNode {
  const { t } = useTranslation();
  const color = signal === 'warning' ? colours.ink : colours.paper;

  function open(): void {
    hide();
    onPress?.();
  }

  return (
    <Row role="alert" gap={0} style={[styles.banner, { backgroundColor: colours[signal] }]}>
      <Tappable onPress={open} style={styles.words}>
        {title ? (
          <Text weight="semibold" style={{ color }}>
            {title}
          </Text>
        ) : null}
        <Text size="small" weight="medium" style={{ color }}>
          {message}
        </Text>
      </Tappable>
      <GlyphButton icon="close" colour={color} label={t('common.dismiss')} onPress={hide} />
    </Row>
  );
}

const config = { default: (slot: ToastSlot<Announcement>): ReactNode => <Banner {...slot} /> };

export function Banners(): ReactNode {
  const { top } = useSafeAreaInsets();
  return (
    <ToastProvider
      config={config}
      duration={5 * SECOND}
      topOffset={top + 8}
      useModal={false}
      showProgressBar={false}
    />
  );
}

const styles = StyleSheet.create({
  banner: { width: '90%', maxWidth: columnWidths.phone * 0.9, borderRadius: radii.card },
  words: { flex: 1, gap: 2, padding: 12, paddingRight: 0 },
});

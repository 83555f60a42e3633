import type { RunStop } from '@dlt/domain/contract/availability';
import { MINUTE } from '@dlt/domain/time';
import { isBehind } from '@dlt/domain/travel';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ViewProps } from 'react-native';
import { Icon } from '@/components/Icon';
import { Row } from '@/components/Layout';
import { Text } from '@/components/Text';
import { colours } from '@/constants/theme';
import { useFormats } from '@/hooks/useFormats';
import { useNow } from '@/hooks/useNow';

/** The drive to a stop that is still ahead: when to leave, or that there is no time for it. */
export function DriveLine({
  stop,
  style,
}: { stop: RunStop } & Pick<ViewProps, 'style'>): ReactNode {
  const { t } = useTranslation();
  const { time } = useFormats();
  const now = useNow(MINUTE);
  const { travelMin: count, leaveBy, lateMin } = stop;
  if (!count || !leaveBy || isBehind(stop, now)) return null;

  return (
    <Row gap={14} style={style}>
      <Icon
        name={lateMin ? 'warning-outline' : 'car-outline'}
        size={18}
        colour={lateMin ? colours.warningInk : colours.muted}
      />
      <Text grow size="small" tone={lateMin ? 'warning' : 'muted'}>
        {lateMin
          ? t('job.run.tooFar', { count, lateMin })
          : t('job.run.drive', { count, time: time(leaveBy) })}
      </Text>
    </Row>
  );
}

import type { Instructor } from '@dlt/domain/contract/instructors';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '@/components/Badge';
import { CertifiedBadge } from '@/components/CertifiedBadge';
import { Column, Row, Rule } from '@/components/Layout';
import { Portrait } from '@/components/Portrait';
import { RatingSummary } from '@/components/Stars';
import { Text } from '@/components/Text';
import { scalable } from '@/components/Text/scalable';
import { useFormats } from '@/hooks/useFormats';

export function InstructorSummary({ instructor }: { instructor: Instructor }): ReactNode {
  const { t } = useTranslation();
  const { money, dayAndTime } = useFormats();
  const { name, photoUrl, transmission, hourlyPrice, nextStart } = instructor;

  return (
    <Column gap={10}>
      <Row wrap gap={12} align="flex-start">
        <Portrait photoUrl={photoUrl} size={68} />
        <Column gap={4} grow style={{ flexBasis: scalable(120) }}>
          <Text size="heading" weight="semibold">
            {name}
          </Text>
          <RatingSummary {...instructor} />
          <Row wrap gap={6}>
            <CertifiedBadge />
            <Badge label={t(`common.transmission.${transmission}`)} />
          </Row>
        </Column>
      </Row>
      <Rule />
      <Row wrap justify="space-between" align="flex-end">
        <Column gap={0} style={{ flexShrink: 1 }}>
          <Text size="caption" tone="muted">
            {t('booking.nextFree')}
          </Text>
          <Text size="small" weight="semibold">
            {nextStart ? dayAndTime(nextStart) : t('booking.noFreeTime')}
          </Text>
        </Column>
        <Text size="heading" weight="bold">
          {money(hourlyPrice)}{' '}
          <Text size="small" tone="muted">
            {t('booking.anHour')}
          </Text>
        </Text>
      </Row>
    </Column>
  );
}

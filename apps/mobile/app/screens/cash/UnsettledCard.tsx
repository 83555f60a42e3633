import { shortfallOf } from '@dlt/domain/cash';
import type { CashEntry } from '@dlt/domain/contract/cash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '@/components/Badge';
import { Card } from '@/components/Card';
import { Row } from '@/components/Layout';
import { RecordCash } from '@/components/RecordCash';
import { Text } from '@/components/Text';
import { useRegion } from '@/hooks/useAccount';
import { useFormats } from '@/hooks/useFormats';

export function UnsettledCard({ entry }: { entry: CashEntry }): ReactNode {
  const { t } = useTranslation();
  const { dayAndTime, money } = useFormats();
  const short = shortfallOf(entry, useRegion().currency);

  return (
    <Card>
      <Row wrap justify="space-between">
        <Text weight="semibold">{entry.customerName ?? t('common.deletedAccount')}</Text>
        {short > 0 ? (
          <Badge signal="warning" label={t('trips.cash.short', { amount: money(short) })} />
        ) : (
          <Badge label={t('trips.cash.unrecorded')} />
        )}
      </Row>
      <Text size="small" tone="muted">
        {t(`common.tripKind.${entry.kind}`)} · {dayAndTime(entry.startsAt)}
        {entry.cashDue !== null && ` · ${money(entry.cashDue)}`}
      </Text>
      <RecordCash entry={entry} />
    </Card>
  );
}

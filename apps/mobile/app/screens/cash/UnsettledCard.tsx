import { shortfallOf } from '@dlt/domain/cash';
import type { CashEntry } from '@dlt/domain/contract/cash';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '@/components/Badge';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { CashSheet } from '@/components/CashSheet';
import { Row } from '@/components/Layout';
import { Text } from '@/components/Text';
import { useRegion } from '@/hooks/useAccount';
import { useFormats } from '@/hooks/useFormats';
import { useRecordCashMutation } from '@/store/cash';

export function UnsettledCard({ entry }: { entry: CashEntry }): ReactNode {
  const { t } = useTranslation();
  const { dayAndTime, money } = useFormats();
  const short = shortfallOf(entry, useRegion().currency);
  const [open, setOpen] = useState(false);
  const [recordCash] = useRecordCashMutation();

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
      <Button
        online
        variant="outlined"
        label={t(short > 0 ? 'cash.markPaid' : 'cash.record')}
        onPress={() => setOpen(true)}
      />
      <CashSheet
        open={open}
        onClose={() => setOpen(false)}
        title={t('cash.recordTitle')}
        amount={entry.cashDue ?? entry.quote}
        asksFare={entry.cashDue === null}
        saveLabel={t('common.save')}
        onSave={(body) => recordCash({ params: { id: entry.tripId }, body }).unwrap()}
      />
    </Card>
  );
}

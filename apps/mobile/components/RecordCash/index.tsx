import { shortfallOf } from '@dlt/domain/cash';
import type { CashEntry } from '@dlt/domain/contract/cash';
import { roundMoney } from '@dlt/domain/money';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { CashSheet } from '@/components/CashSheet';
import { useRegion } from '@/hooks/useAccount';
import { useRecordCashMutation } from '@/store/cash';

interface RecordCashProps {
  entry: Pick<CashEntry, 'tripId' | 'quote' | 'cashDue' | 'cashReceived'>;
  /** Also offers to replace what was recorded. */
  correctable?: boolean;
}

/** A provider's ways to settle a completed trip. What is paid towards a shortfall is added on. */
export function RecordCash({ entry, correctable }: RecordCashProps): ReactNode {
  const { t } = useTranslation();
  const { currency } = useRegion();
  const [recordCash] = useRecordCashMutation();
  const [open, setOpen] = useState(false);
  // Fixed as the sheet opens, so that saving again after a lost reply does not add twice.
  const [paidBefore, setPaidBefore] = useState(0);
  const { tripId, quote, cashDue, cashReceived } = entry;
  const isShort = shortfallOf(entry, currency) > 0;

  function addTo(amount: number): void {
    setPaidBefore(amount);
    setOpen(true);
  }

  return (
    <>
      {(isShort || cashReceived === null) && (
        <Button
          online
          variant="outlined"
          label={t(isShort ? 'cash.markPaid' : 'cash.record')}
          onPress={() => addTo(cashReceived ?? 0)}
        />
      )}
      {correctable && cashReceived !== null && (
        <Button online variant="quiet" label={t('cash.correct')} onPress={() => addTo(0)} />
      )}
      <CashSheet
        open={open}
        onClose={() => setOpen(false)}
        title={t(paidBefore > 0 ? 'cash.restTitle' : 'cash.recordTitle')}
        amount={roundMoney((cashDue ?? quote) - paidBefore, currency)}
        asksFare={cashDue === null}
        saveLabel={t('common.save')}
        onSave={(cash) =>
          recordCash({
            params: { id: tripId },
            body: { ...cash, cashReceived: roundMoney(paidBefore + cash.cashReceived, currency) },
          }).unwrap()
        }
      />
    </>
  );
}

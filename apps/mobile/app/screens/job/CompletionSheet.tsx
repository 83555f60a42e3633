import type { CashRecord } from '@dlt/domain/contract/cash';
import type { Trip } from '@dlt/domain/contract/trips';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { announce } from '@/components/Banner';
import { CashSheet } from '@/components/CashSheet';
import type { SheetProps } from '@/components/Sheet';
import { useFormats } from '@/hooks/useFormats';
import { quoteOf } from '@/utils/trips';
import { useMove } from './useMove';
import { useShowDashboard } from './useShowDashboard';

export function CompletionSheet({
  trip,
  ...sheet
}: { trip: Trip } & Pick<SheetProps, 'open' | 'onClose'>): ReactNode {
  const { t } = useTranslation();
  const { money } = useFormats();
  const move = useMove(trip);
  const showDashboard = useShowDashboard();

  async function complete(cash: CashRecord): Promise<void> {
    const { cashReceived } = await move({ status: 'completed', ...cash });
    announce({ message: t('job.cash.recorded', { amount: money(cashReceived ?? 0) }) });
    showDashboard();
  }

  return (
    <CashSheet
      {...sheet}
      title={t('job.cash.title')}
      amount={quoteOf(trip)}
      asksFare={trip.kind === 'ride'}
      saveLabel={t(`job.cash.complete.${trip.kind}`)}
      onSave={complete}
    />
  );
}

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DownloadButton } from '@/components/DownloadButton';
import { Column } from '@/components/Layout';
import { PagedList } from '@/components/PagedList';
import { Screen } from '@/components/Screen';
import { Heading, Text } from '@/components/Text';
import { useUnsettledPagesInfiniteQuery } from '@/store/cash';
import { UnsettledCard } from './UnsettledCard';
import { WeekSummary } from './WeekSummary';

export function CashScreen(): ReactNode {
  const { t } = useTranslation();
  const unsettled = useUnsettledPagesInfiniteQuery({ query: {} });

  return (
    <Screen bleed title={t('shell.tabs.Cash')}>
      <PagedList
        query={unsettled}
        keyOf={(entry) => entry.tripId}
        row={(entry) => <UnsettledCard entry={entry} />}
        empty={<Text tone="muted">{t('cash.allSettled')}</Text>}
        header={
          <Column gap={16}>
            <WeekSummary />
            <DownloadButton from="exportCash" fileName="cash.csv" label={t('cash.export')} />
            <Heading>{t('cash.unsettled')}</Heading>
          </Column>
        }
      />
    </Screen>
  );
}

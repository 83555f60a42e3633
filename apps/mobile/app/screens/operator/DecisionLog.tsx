import { dateAt } from '@dlt/domain/calendar';
import type { LoggedDecision } from '@dlt/domain/contract/operator';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Callout } from '@/components/Callout';
import { Empty } from '@/components/Empty';
import { Column } from '@/components/Layout';
import { Loaded } from '@/components/Loaded';
import { PagedList } from '@/components/PagedList';
import { StandingBadge } from '@/components/StandingBadge';
import { Heading } from '@/components/Text';
import { useRegion } from '@/hooks/useAccount';
import { useFormats } from '@/hooks/useFormats';
import { useDecisionPagesInfiniteQuery, useListDecisionsQuery } from '@/store/verification';
import { Entry } from './Entry';

export function DecisionLog(): ReactNode {
  const { t } = useTranslation();
  const query = useDecisionPagesInfiniteQuery({ query: {} });
  return (
    <PagedList
      query={query}
      keyOf={({ id }) => id}
      empty={<Empty icon="reader-outline" message={t('operator.log.empty')} />}
      row={(logged) => <DecisionEntry {...logged} />}
    />
  );
}

/** The latest decisions on one provider, for their own file. */
export function DecisionHistory({ providerId }: { providerId: string }): ReactNode {
  const { t } = useTranslation();
  const query = useListDecisionsQuery({ query: { providerId } });
  return (
    <Loaded query={query} rows={1}>
      {({ items }) =>
        items.length > 0 && (
          <Column>
            <Heading>{t('operator.log.history')}</Heading>
            {items.map((logged) => (
              <DecisionEntry key={logged.id} {...logged} providerId={null} />
            ))}
          </Column>
        )
      }
    </Loaded>
  );
}

/** Why they were last turned down, which says what to look at first. */
export function LastObjection({ providerId }: { providerId: string }): ReactNode {
  const { t } = useTranslation();
  const latest = useListDecisionsQuery({ query: { providerId } }).currentData?.items[0];
  if (!latest?.reason || latest.decision === 'verified') return null;
  return (
    <Callout icon="chatbox-outline" title={t('operator.file.objection')} message={latest.reason} />
  );
}

function DecisionEntry({
  decision,
  decidedAt,
  providerId,
  providerName,
  operatorId,
  operatorName,
  reason,
  version,
}: LoggedDecision): ReactNode {
  const { t } = useTranslation();
  const formats = useFormats();
  const date = formats.date(dateAt(new Date(decidedAt), useRegion().timeZone));
  const deleted = t('common.deletedAccount');
  return (
    <Entry
      providerId={providerId}
      title={providerName ?? deleted}
      subtitle={t('operator.log.by', {
        date,
        time: formats.time(decidedAt),
        operator: operatorName ?? operatorId ?? deleted,
      })}
      detail={reason ?? t('operator.file.version', { version })}
    >
      <StandingBadge standing={decision} />
    </Entry>
  );
}

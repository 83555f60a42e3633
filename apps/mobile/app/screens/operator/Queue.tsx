import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '@/components/Badge';
import { Empty } from '@/components/Empty';
import { PagedList } from '@/components/PagedList';
import { useFormats } from '@/hooks/useFormats';
import { useApplicationPagesInfiniteQuery } from '@/store/verification';
import { Entry } from './Entry';
import { KEPT_FRESH } from './keptFresh';

export function Queue(): ReactNode {
  const { t } = useTranslation();
  const formats = useFormats();
  const query = useApplicationPagesInfiniteQuery({ query: {} }, KEPT_FRESH);
  return (
    <PagedList
      query={query}
      keyOf={({ userId }) => userId}
      empty={<Empty icon="checkmark-done-outline" message={t('operator.queue.empty')} />}
      row={({ userId, name, kind, purpose, submittedAt }) => (
        <Entry
          providerId={userId}
          title={name}
          subtitle={t(`onboarding.kind.${kind}`)}
          detail={t('operator.queue.sent', { when: formats.dayAndTime(submittedAt) })}
        >
          <Badge
            signal={purpose === 'first' ? 'accent' : 'neutral'}
            label={t(`operator.queue.${purpose}`)}
          />
        </Entry>
      )}
    />
  );
}

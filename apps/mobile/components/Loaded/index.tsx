import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { Empty } from '@/components/Empty';
import { Shimmer, type ShimmerProps } from '@/components/Shimmer';
import { failureOf, isFinal } from '@/utils/failure';

/** The part of a query hook's result that decides what shows. */
export interface Query<Data> {
  currentData?: Data;
  error?: unknown;
  refetch: () => unknown;
}

/** A passing failure keeps the last data in view. A refusal, such as revoked access, clears it. */
export function visibleData<Data>({ currentData, error }: Query<Data>): Data | undefined {
  return error && isFinal(failureOf(error)) ? undefined : currentData;
}

interface LoadedProps<Data> extends ShimmerProps {
  query: Query<Data>;
  children: (data: NonNullable<Data>) => ReactNode;
}

/** A query's data, or its loading, offline or error state. */
export function Loaded<Data>({ query, children, ...shimmer }: LoadedProps<Data>): ReactNode {
  const { t } = useTranslation();
  const data = visibleData(query);
  if (data !== undefined && data !== null) return children(data);
  if (!query.error) return <Shimmer {...shimmer} />;

  const { code, message } = failureOf(query.error);
  const offline = code === 'no_connection';
  return (
    <Empty
      icon={offline ? 'cloud-offline-outline' : 'warning-outline'}
      message={offline ? t('common.reconnecting') : message}
    >
      <Button variant="outlined" label={t('common.tryAgain')} onPress={() => query.refetch()} />
    </Empty>
  );
}

import { MAX_SEARCH_LENGTH, type ProviderSearch } from '@dlt/domain/contract/operator';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Empty } from '@/components/Empty';
import { TextBox } from '@/components/Form/TextBox';
import { Row } from '@/components/Layout';
import { PagedList } from '@/components/PagedList';
import { StandingBadge } from '@/components/StandingBadge';
import { SwitchRow } from '@/components/SwitchRow';
import { useFormats } from '@/hooks/useFormats';
import { useProviderPagesInfiniteQuery } from '@/store/verification';
import { Entry } from './Entry';

export function ProviderList(): ReactNode {
  const { t } = useTranslation();
  const formats = useFormats();
  const [q, setQ] = useState('');
  const [show, setShow] = useState<ProviderSearch['show']>('all');
  const query = useProviderPagesInfiniteQuery({ query: { q, show } });

  return (
    <PagedList
      query={query}
      keyOf={({ userId }) => userId}
      header={
        <Row wrap gap={16}>
          <View style={styles.search}>
            <TextBox
              label={t('operator.providers.search')}
              value={q}
              onChangeText={setQ}
              maxLength={MAX_SEARCH_LENGTH}
              autoCorrect={false}
              inputMode="search"
            />
          </View>
          <View style={styles.expiring}>
            <SwitchRow
              title={t('operator.providers.expiring')}
              value={show === 'expiring'}
              onChange={(on) => setShow(on ? 'expiring' : 'all')}
            />
          </View>
        </Row>
      }
      empty={
        <Empty
          icon="people-outline"
          message={t(`operator.providers.empty.${q ? 'search' : show}`)}
        />
      }
      row={({ userId, name, kind, plate, standing, validThrough }) => (
        <Entry
          providerId={userId}
          title={name}
          subtitle={`${t(`onboarding.kind.${kind}`)} · ${plate}`}
          detail={t('onboarding.until', { date: formats.date(validThrough) })}
        >
          <StandingBadge standing={standing} />
        </Entry>
      )}
    />
  );
}

const styles = StyleSheet.create({
  search: { flexGrow: 100, flexShrink: 1, flexBasis: 300 },
  expiring: { flexGrow: 1, flexShrink: 1, flexBasis: 240 },
});

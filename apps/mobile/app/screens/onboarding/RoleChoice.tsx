import { PROVIDER_KINDS } from '@dlt/domain/contract/providers';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { Column } from '@/components/Layout';
import { ListRow } from '@/components/ListRow';
import type { InApplication } from './typedApplication';

export function RoleChoice({ control }: InApplication): ReactNode {
  const { t } = useTranslation();
  const { value, onChange } = useController({ control, name: 'kind' }).field;
  return (
    <Column role="radiogroup" aria-label={t('onboarding.part.role')}>
      {PROVIDER_KINDS.map((kind) => (
        <Card
          key={kind}
          role="radio"
          aria-checked={kind === value}
          highlighted={kind === value}
          onPress={() => onChange(kind)}
        >
          <ListRow
            icon={kind === 'instructor' ? 'school-outline' : 'car-outline'}
            title={t(`onboarding.kind.${kind}`)}
            detail={t(`onboarding.needs.${kind}`)}
            accessory={<Icon name={kind === value ? 'radio-button-on' : 'radio-button-off'} />}
          />
        </Card>
      ))}
    </Column>
  );
}

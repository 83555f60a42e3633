import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Row } from '@/components/Layout';
import { Text } from '@/components/Text';
import { BLOCK_KINDS } from './layout';
import { Swatch } from './Swatch';

export function Legend(): ReactNode {
  const { t } = useTranslation();
  return (
    <Row wrap gap={12}>
      {BLOCK_KINDS.map((kind) => (
        <Row key={kind} gap={6}>
          <Swatch kind={kind} style={{ width: 20, height: 20 }} />
          <Text size="small">{t(`diary.kinds.${kind}`)}</Text>
        </Row>
      ))}
    </Row>
  );
}

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon } from '@/components/Icon';
import { Row } from '@/components/Layout';
import { Tappable } from '@/components/Tappable';
import { Text } from '@/components/Text';
import { colours } from '@/constants/theme';

const SCALE = [1, 2, 3, 4, 5];

function Star({ lit, size }: { lit: boolean; size: number }): ReactNode {
  return (
    <Icon
      name={lit ? 'star' : 'star-outline'}
      size={size}
      colour={lit ? colours.warning : colours.faint}
    />
  );
}

export function Stars({ stars }: { stars: number }): ReactNode {
  const { t } = useTranslation();
  return (
    <Row gap={2} accessible role="img" aria-label={t('trips.rating.stars', { count: stars })}>
      {SCALE.map((count) => (
        <Star key={count} lit={count <= stars} size={16} />
      ))}
    </Row>
  );
}

export function StarChoice({
  stars,
  onChange,
}: {
  stars: number;
  onChange: (stars: number) => void;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <Row gap={0} justify="center" role="radiogroup" aria-label={t('trips.rating.yours')}>
      {SCALE.map((count) => (
        <Tappable
          key={count}
          role="radio"
          aria-checked={count === stars}
          aria-label={t('trips.rating.stars', { count })}
          onPress={() => onChange(count)}
          style={{ alignItems: 'center' }}
        >
          <Star lit={count <= stars} size={28} />
        </Tappable>
      ))}
    </Row>
  );
}

export function RatingSummary({
  ratingAvg,
  ratingCount,
}: {
  ratingAvg: number;
  ratingCount: number;
}): ReactNode {
  const { t } = useTranslation();
  const isRated = ratingCount > 0;
  return (
    <Row gap={4} style={{ flexShrink: 1 }}>
      <Star lit={isRated} size={14} />
      <Text size="small" tone={isRated ? 'ink' : 'muted'}>
        {isRated
          ? t('trips.rating.average', { average: ratingAvg, count: ratingCount })
          : t('trips.rating.none')}
      </Text>
    </Row>
  );
}

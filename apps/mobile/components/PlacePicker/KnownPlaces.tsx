import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Rule } from '@/components/Layout';
import { Heading } from '@/components/Text';
import { useKnownPlaces } from '@/hooks/useKnownPlaces';
import type { Picking } from './picking';
import { PlaceRow } from './PlaceRow';

const GROUPS = ['saved', 'recent'] as const;

export function KnownPlaces(picking: Picking): ReactNode {
  const { t } = useTranslation();
  const known = useKnownPlaces();

  return GROUPS.filter((group) => known[group].length).map((group) => (
    <Fragment key={group}>
      <Rule />
      <Heading size="small" tone="muted" style={{ marginTop: 8 }}>
        {t(`places.${group}`)}
      </Heading>
      {known[group].map((suggestion, index) => (
        <PlaceRow key={index} {...picking} {...suggestion} />
      ))}
    </Fragment>
  ));
}

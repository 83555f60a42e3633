import type { ProviderFile } from '@dlt/domain/contract/operator';
import type { PhotoKind } from '@dlt/domain/contract/providers';
import { uploadPath } from '@dlt/domain/urls';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Badge } from '@/components/Badge';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { Column, Row } from '@/components/Layout';
import { Photo } from '@/components/Photo';
import { Tappable } from '@/components/Tappable';
import { Heading } from '@/components/Text';
import { PHOTO_ICONS } from '@/constants/photoIcons';
import { colours, GUTTER, radii } from '@/constants/theme';
import { Magnifier } from './Magnifier';
import { TypedDetail, type TypedField } from './TypedDetail';

const FIELDS_BY_PHOTO: Record<PhotoKind, TypedField[]> = {
  portrait: ['name'],
  licence: ['licenceNo', 'licenceExpires'],
  certificate: ['certificateNo', 'certificateExpires'],
  insurance: ['insuranceExpires'],
  vehicle: ['plate', 'make', 'model', 'colour', 'carClass', 'customType', 'transmission', 'seats'],
};

/** What a document must also bear out. Their flags show once, under their own photo. */
const REPEATED_BY_PHOTO: Partial<Record<PhotoKind, TypedField[]>> = {
  licence: ['name'],
  certificate: ['name'],
  insurance: ['name', 'plate'],
};

/** One photo beside the typed details that it should bear out. */
export function Evidence({ file, photo }: { file: ProviderFile; photo: PhotoKind }): ReactNode {
  const { t } = useTranslation();
  const [enlarged, setEnlarged] = useState<string>();
  const title = t(`onboarding.part.${photo}`);
  const id = (file.application?.credentials ?? file).photos[photo];
  const earlierId = file.changes.find(({ field }) => field === photo)?.before;

  return (
    <Card>
      <Row wrap gap={GUTTER} align="flex-start">
        <Column style={styles.half}>
          <Row>
            <Icon name={PHOTO_ICONS[photo]} size={22} />
            <Heading>{title}</Heading>
          </Row>
          <Row wrap gap={12} align="flex-start">
            {REPEATED_BY_PHOTO[photo]?.map((field) => (
              <TypedDetail
                key={field}
                file={{ ...file, changes: [], duplicates: [] }}
                field={field}
              />
            ))}
            {FIELDS_BY_PHOTO[photo].map((field) => (
              <TypedDetail
                key={field}
                file={file}
                field={field}
                short={photo === 'vehicle' && field !== 'plate'}
              />
            ))}
          </Row>
        </Column>
        <Column gap={0} style={styles.half}>
          {id && (
            <Tappable
              aria-label={t('operator.photo.enlarge', { title })}
              onPress={() => setEnlarged(id)}
            >
              <Photo
                path={uploadPath(id)}
                alt=""
                contentFit="contain"
                style={[styles.photo, photo === 'portrait' && styles.portrait]}
              />
              <View style={styles.corner}>
                <Icon name="expand-outline" size={18} />
              </View>
            </Tappable>
          )}
          {typeof earlierId === 'string' && (
            <Row wrap justify="space-between">
              <Badge signal="warning" icon="create-outline" label={t('operator.photo.changed')} />
              <Button
                variant="quiet"
                label={t('operator.photo.earlier')}
                onPress={() => setEnlarged(earlierId)}
              />
            </Row>
          )}
        </Column>
      </Row>
      {enlarged && (
        <Magnifier
          title={title}
          path={uploadPath(enlarged)}
          onClose={() => setEnlarged(undefined)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  half: { flexGrow: 1, flexShrink: 1, flexBasis: 300 },
  photo: {
    width: '100%',
    aspectRatio: 1.6,
    borderRadius: radii.field,
    backgroundColor: colours.fill,
  },
  portrait: { maxHeight: 220 },
  corner: {
    position: 'absolute',
    right: 8,
    bottom: 8,
    padding: 6,
    borderWidth: 1,
    borderColor: colours.border,
    borderRadius: radii.pill,
    backgroundColor: colours.paper,
  },
});

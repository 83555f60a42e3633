import type { PhotoKind } from '@dlt/domain/contract/providers';
import { uploadPath } from '@dlt/domain/urls';
import { Image } from 'expo-image';
import { useState, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Linking, StyleSheet } from 'react-native';
import { Button } from '@/components/Button';
import { FieldMessage } from '@/components/Form/Outline';
import { Icon } from '@/components/Icon';
import { Column, Row } from '@/components/Layout';
import { Photo } from '@/components/Photo';
import { Tappable } from '@/components/Tappable';
import { PHOTO_ICONS } from '@/constants/photoIcons';
import { colours, radii } from '@/constants/theme';
import { pickPhoto, uploadPhoto, type PickProblem } from '@/device/photos';
import { PHOTO_SOURCES, type PhotoSource } from '@/device/photos/files';
import { failureOf } from '@/utils/failure';
import { ProgressBar } from './ProgressBar';
import type { InApplication } from './typedApplication';

/** A photo that is on this device and not yet on the server. */
interface Outgoing {
  uri: string;
  sent?: number;
  failure?: string;
}

export function PhotoField({ control, photo }: InApplication & { photo: PhotoKind }): ReactNode {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name: `photos.${photo}` });
  const [outgoing, setOutgoing] = useState<Outgoing>();
  const [problem, setProblem] = useState<PickProblem>();

  async function upload(uri: string): Promise<void> {
    // The photo that it replaces must not be sent in its place.
    field.onChange('');
    setOutgoing({ uri, sent: 0 });
    try {
      field.onChange(
        await uploadPhoto(uri, (sent) => setOutgoing((now) => now && { ...now, sent })),
      );
      setOutgoing(undefined);
    } catch (error) {
      setOutgoing({ uri, failure: failureOf(error).message });
    }
  }

  async function pick(source: PhotoSource): Promise<void> {
    const picked = await pickPhoto(source);
    setProblem(picked.problem);
    if (picked.uri) await upload(picked.uri);
  }

  const sending = outgoing !== undefined && !outgoing.failure;
  const missing =
    fieldState.invalid && (field.value ? fieldState.error?.message : t('onboarding.photo.missing'));
  const error =
    (problem && t(`onboarding.photo.${problem}`)) || (outgoing ? outgoing.failure : missing);
  const picture = {
    alt: '',
    contentFit: photo === 'portrait' ? 'cover' : 'contain',
    style: StyleSheet.absoluteFill,
  } as const;

  return (
    <Column gap={8}>
      <Tappable
        aria-label={t(`onboarding.part.${photo}`)}
        disabled={sending}
        onPress={() => pick('library')}
        style={[
          styles.frame,
          photo === 'portrait' && styles.round,
          Boolean(error) && styles.faulty,
        ]}
      >
        <Icon name={PHOTO_ICONS[photo]} size={48} colour={colours.faint} />
        {outgoing && <Image {...picture} source={outgoing.uri} cachePolicy="none" />}
        {field.value ? <Photo {...picture} path={uploadPath(field.value)} /> : null}
      </Tappable>
      <FieldMessage error={error || undefined} />
      {outgoing?.failure ? (
        <Button
          variant="outlined"
          icon="refresh"
          label={t('common.tryAgain')}
          onPress={() => upload(outgoing.uri)}
        />
      ) : null}
      {problem === 'cameraDenied' && (
        <Button
          variant="quiet"
          label={t('location.openSettings')}
          onPress={() => Linking.openSettings()}
        />
      )}
      {sending ? (
        <ProgressBar label={t('onboarding.photo.sending')} done={outgoing.sent ?? 0} />
      ) : (
        <Row wrap>
          {PHOTO_SOURCES.map((source) => (
            <Button
              key={source}
              grow
              variant="outlined"
              icon={source === 'camera' ? 'camera-outline' : 'images-outline'}
              label={t(
                `onboarding.photo.${source}.${field.value || outgoing ? 'another' : 'first'}`,
              )}
              onPress={() => pick(source)}
            />
          ))}
        </Row>
      )}
    </Column>
  );
}

const FRAME_HEIGHT = 180;

const styles = StyleSheet.create({
  frame: {
    height: FRAME_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colours.border,
    borderRadius: radii.card,
    backgroundColor: colours.fill,
  },
  round: { width: FRAME_HEIGHT, alignSelf: 'center', marginBottom: 8, borderRadius: radii.pill },
  faulty: { borderColor: colours.danger },
});

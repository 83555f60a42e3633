import type { ProviderFile } from '@dlt/domain/contract/operator';
import { photosFor, standingOf } from '@dlt/domain/verification';
import type { StaticScreenProps } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '@/components/Badge';
import { Button } from '@/components/Button';
import { Callout } from '@/components/Callout';
import { Column, Row } from '@/components/Layout';
import { OnceLoaded } from '@/components/OnceLoaded';
import { Screen } from '@/components/Screen';
import { StandingBadge } from '@/components/StandingBadge';
import { Heading, Text } from '@/components/Text';
import { useFormats } from '@/hooks/useFormats';
import { useToday } from '@/hooks/useToday';
import { useGetProviderFileQuery } from '@/store/verification';
import { DecisionHistory, LastObjection } from './DecisionLog';
import { Decisions } from './Decisions';
import { Evidence } from './Evidence';

export function ProviderFileScreen({ route }: StaticScreenProps<{ userId: string }>): ReactNode {
  const { t } = useTranslation();
  const query = useGetProviderFileQuery({ params: { userId: route.params.userId } });
  return (
    <OnceLoaded wide title={t('operator.file.title')} query={query}>
      {(file) => <OpenFile key={file.userId} file={file} />}
    </OnceLoaded>
  );
}

function OpenFile({ file }: { file: ProviderFile }): ReactNode {
  const { t } = useTranslation();
  // The file refreshes by itself, but a decision is only ever on a version that was knowingly opened.
  const [seenVersion, setSeenVersion] = useState(file.version);

  return (
    <Screen
      wide
      key={seenVersion}
      title={t('operator.file.title')}
      footer={
        seenVersion === file.version ? (
          <Decisions file={file} />
        ) : (
          <Callout signal="warning" message={t('operator.file.changedMeanwhile')}>
            <Button
              variant="outlined"
              label={t('operator.file.reviewAgain')}
              onPress={() => setSeenVersion(file.version)}
            />
          </Callout>
        )
      }
    >
      <Overview file={file} />
      <LastObjection providerId={file.userId} />
      {photosFor(file.kind).map((photo) => (
        <Evidence key={photo} file={file} photo={photo} />
      ))}
      <DecisionHistory providerId={file.userId} />
    </Screen>
  );
}

function Overview({ file }: { file: ProviderFile }): ReactNode {
  const { t } = useTranslation();
  const formats = useFormats();
  const { application, kind, version, validThrough, changes, duplicates } = file;
  const facts = [
    t(`onboarding.kind.${kind}`),
    t('operator.file.version', { version }),
    validThrough && t('onboarding.standing.verified.title', { date: formats.date(validThrough) }),
  ];

  return (
    <Column gap={8}>
      <Heading size="display">{(application?.credentials ?? file).name}</Heading>
      <Text tone="muted">{facts.filter(Boolean).join(' · ')}</Text>
      <Row wrap>
        <StandingBadge standing={standingOf(file, useToday())} />
        {changes.length > 0 && (
          <Badge
            signal="warning"
            icon="create-outline"
            label={t('operator.file.changes', { count: changes.length })}
          />
        )}
        {duplicates.length > 0 && (
          <Badge
            signal="danger"
            icon="copy-outline"
            label={t('operator.file.duplicates', { count: duplicates.length })}
          />
        )}
      </Row>
      {validThrough && application ? (
        <Callout
          message={t(
            application.status === 'pending'
              ? 'operator.file.renewal'
              : 'operator.file.rejectedRenewal',
          )}
        />
      ) : null}
    </Column>
  );
}

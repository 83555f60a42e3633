import type { ProviderProfile } from '@dlt/domain/contract/providers';
import { StackActions, useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { announce } from '@/components/Banner';
import { Button, GlyphButton } from '@/components/Button';
import { Callout } from '@/components/Callout';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import { FieldMessage } from '@/components/Form/Outline';
import { Column, Row } from '@/components/Layout';
import { Loaded } from '@/components/Loaded';
import { Screen } from '@/components/Screen';
import { Heading, Text } from '@/components/Text';
import { useMe } from '@/hooks/useAccount';
import { useGetMyProviderQuery } from '@/store/account';
import { PhotoStep } from './PhotoStep';
import { ProgressBar } from './ProgressBar';
import { RoleChoice } from './RoleChoice';
import type { Step } from './steps';
import { Summary } from './Summary';
import { useApplication } from './useApplication';

export function ApplyScreen({ route }: StaticScreenProps<{ step?: Step } | undefined>): ReactNode {
  const { t } = useTranslation();
  const hasApplied = useMe().providerKind !== null;
  const query = useGetMyProviderQuery(undefined, { skip: !hasApplied });

  if (!hasApplied || query.data)
    return <Steps provider={query.data} startAt={route.params?.step} />;
  return (
    <Screen title={t('onboarding.title')}>
      <Loaded query={query}>{() => null}</Loaded>
    </Screen>
  );
}

function Steps({ provider, startAt }: { provider?: ProviderProfile; startAt?: Step }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [discarding, setDiscarding] = useState(false);
  const { control, steps, step, sending, faulty, open, proceed, discard } = useApplication(
    provider,
    startAt,
    ({ application }) => {
      if (!application) announce({ message: t('onboarding.nothingNew') });
      navigation.dispatch(StackActions.popTo('Standing'));
    },
  );
  const number = steps.indexOf(step) + 1;
  const previous = provider ? undefined : steps[number - 2];
  const reason = provider?.application?.reason;
  const editable = provider?.verifiedAt ? steps.filter((each) => each !== 'role') : steps;

  return (
    <Screen
      key={step}
      title={t('onboarding.title')}
      right={
        discard && (
          <GlyphButton
            icon="trash-outline"
            label={t('onboarding.discard')}
            onPress={() => setDiscarding(true)}
          />
        )
      }
      footer={
        <>
          {faulty && <FieldMessage error={t('onboarding.incomplete')} />}
          <Row wrap>
            {previous && (
              <Button
                variant="outlined"
                label={t('onboarding.previous')}
                onPress={() => open(previous)}
              />
            )}
            <Button
              grow
              online={step === 'check'}
              busy={sending}
              label={t(step === 'check' ? 'onboarding.send' : 'common.continue')}
              onPress={proceed}
            />
          </Row>
        </>
      }
    >
      {!provider && (
        <ProgressBar
          label={t('onboarding.step', { number, total: steps.length })}
          done={number / steps.length}
        />
      )}
      {reason ? <Callout signal="warning" title={t('onboarding.toMend')} message={reason} /> : null}
      <Column gap={4}>
        <Heading size="title">{t(`onboarding.part.${step}`)}</Heading>
        <Text tone="muted">{t(`onboarding.intro.${step}`)}</Text>
      </Column>
      {step === 'role' && <RoleChoice control={control} />}
      {step !== 'role' && step !== 'check' && <PhotoStep control={control} photo={step} />}
      {step === 'check' && (
        <Column gap={8}>
          <Summary control={control} steps={editable} onOpen={open} />
        </Column>
      )}
      <ConfirmSheet
        local
        danger
        open={discarding}
        onClose={() => setDiscarding(false)}
        title={t('common.unsaved.title')}
        confirmLabel={t('common.unsaved.discard')}
        dismissLabel={t('common.unsaved.stay')}
        onConfirm={() => discard?.()}
      />
    </Screen>
  );
}

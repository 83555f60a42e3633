import { daysOffForm, type DaysOff } from '@dlt/domain/contract/availability';
import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { announce, announceFailure } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Empty } from '@/components/Empty';
import { TextField } from '@/components/Form/TextField';
import { Column, Row } from '@/components/Layout';
import { LeaveGuard } from '@/components/LeaveGuard';
import { Loaded } from '@/components/Loaded';
import { Screen } from '@/components/Screen';
import { Heading, Text } from '@/components/Text';
import { useFormats } from '@/hooks/useFormats';
import { useValidatedForm } from '@/hooks/useValidatedForm';
import {
  useAddDaysOffMutation,
  useListDaysOffQuery,
  useRemoveDaysOffMutation,
} from '@/store/diary';
import { RangeFields } from './RangeFields';

export function DaysOffScreen({ route }: StaticScreenProps<{ date: string }>): ReactNode {
  const { t } = useTranslation();
  const { date } = route.params;
  const [addDaysOff, { isLoading }] = useAddDaysOffMutation();
  const { control, handleSubmit, reset, setValue, getValues, formState, showFailure } =
    useValidatedForm(daysOffForm, {
      from: date,
      to: date,
      title: '',
    });

  function keepInOrder(end: 'from' | 'to', day: string): void {
    if (end === 'from' && day > getValues('to')) setValue('to', day);
  }

  const add = handleSubmit((body) =>
    addDaysOff({ body })
      .unwrap()
      .then(() => {
        reset();
        announce({ message: t('common.saved') });
      }, showFailure),
  );

  return (
    <Screen title={t('diary.daysOff.title')}>
      <Text tone="muted">{t('diary.daysOff.intro')}</Text>
      <RangeFields control={control} mode="date" from="from" to="to" onPick={keepInOrder} />
      <TextField
        control={control}
        name="title"
        label={t('diary.daysOff.name')}
        onSubmitEditing={add}
      />
      <Button online label={t('diary.daysOff.add')} busy={isLoading} onPress={add} />
      <Heading>{t('diary.daysOff.planned')}</Heading>
      <Loaded query={useListDaysOffQuery()} rows={2}>
        {({ items }) =>
          items.length > 0 ? (
            items.map((daysOff) => <DaysOffCard key={daysOff.id} {...daysOff} />)
          ) : (
            <Empty icon="sunny-outline" message={t('diary.daysOff.none')} />
          )
        }
      </Loaded>
      <LeaveGuard unsaved={formState.isDirty} />
    </Screen>
  );
}

function DaysOffCard({ id, from, to, title }: DaysOff): ReactNode {
  const { t } = useTranslation();
  const formats = useFormats();
  const [removeDaysOff, { isLoading }] = useRemoveDaysOffMutation();
  const dates = [...new Set([from, to])].map((date) => formats.date(date)).join(' – ');
  return (
    <Card role="group" aria-label={dates}>
      <Row>
        <Column gap={2} grow>
          <Text weight="medium">{dates}</Text>
          {title ? (
            <Text size="small" tone="muted">
              {title}
            </Text>
          ) : null}
        </Column>
        <Button
          online
          variant="quiet"
          label={t('diary.daysOff.undo')}
          busy={isLoading}
          onPress={() => removeDaysOff({ params: { id } }).unwrap().catch(announceFailure)}
        />
      </Row>
    </Card>
  );
}

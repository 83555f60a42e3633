import { LESSON_DURATIONS } from '@dlt/domain/contract/lessons';
import { providerTerms, type ProviderProfile } from '@dlt/domain/contract/providers';
import { EVENING_FROM, lessonPrice } from '@dlt/domain/lessonPrices';
import { typedAmount } from '@dlt/domain/typedAmount';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { ChoiceField } from '@/components/Form/ChoiceField';
import { TextField } from '@/components/Form/TextField';
import { OnceLoaded } from '@/components/OnceLoaded';
import { Heading, Text } from '@/components/Text';
import { useRegion } from '@/hooks/useAccount';
import { useFormats } from '@/hooks/useFormats';
import { useValidatedForm } from '@/hooks/useValidatedForm';
import { useChangeTermsMutation, useGetMyProviderQuery } from '@/store/account';
import { optionsWith } from './optionsWith';
import { SavingScreen } from './SavingScreen';

const NO_BREAK_SPACE = '\u00a0';
const BREAKS_MIN = [0, 5, 10, 15, 20, 30, 45, 60];
const NOTICES_HOURS = [2, 4, 12, 24, 48, 72, 168];

const typedPrice = (currency: string) =>
  typedAmount(currency).pipe(providerTerms.shape.hourlyPrice);

const termsForm = (currency: string) =>
  providerTerms.pick({ breakMin: true, noticeHours: true }).extend({
    hourlyPrice: typedPrice(currency),
    peakHourlyPrice: z
      .string()
      .transform((typed) => typed.trim() || null)
      .pipe(typedPrice(currency).nullable()),
  });

export function TermsScreen(): ReactNode {
  const { t } = useTranslation();
  const title = t('shell.more.terms');
  return (
    <OnceLoaded title={title} query={useGetMyProviderQuery()}>
      {(provider) => <TermsForm title={title} provider={provider} />}
    </OnceLoaded>
  );
}

function TermsForm({ title, provider }: { title: string; provider: ProviderProfile }): ReactNode {
  const { t } = useTranslation();
  const { currency } = useRegion();
  const { money, figure } = useFormats();
  const [changeTerms] = useChangeTermsMutation();
  const asTyped = (price: number | null): string => (price ? figure(price) : '');
  const form = useValidatedForm(termsForm(currency), {
    hourlyPrice: asTyped(provider.hourlyPrice),
    peakHourlyPrice: asTyped(provider.peakHourlyPrice),
    breakMin: provider.breakMin,
    noticeHours: provider.noticeHours,
  });
  const { control } = form;
  const typed = useWatch({ control });

  function lessonPrices(hourly: string | undefined): string | undefined {
    const { data: price } = typedPrice(currency).safeParse(hourly);
    if (!price) return undefined;
    return LESSON_DURATIONS.map((count) =>
      `${t('common.minutes', { count })}: ${money(lessonPrice(price, count))}`.replaceAll(
        ' ',
        NO_BREAK_SPACE,
      ),
    ).join(' · ');
  }

  return (
    <SavingScreen title={title} form={form} onSave={(body) => changeTerms({ body }).unwrap()}>
      <Heading>{t('diary.terms.prices')}</Heading>
      <Text tone="muted">{t('diary.terms.pricesIntro', { evening: EVENING_FROM })}</Text>
      <TextField
        control={control}
        name="hourlyPrice"
        inputMode="decimal"
        label={t('diary.terms.hourlyPrice')}
        hint={lessonPrices(typed.hourlyPrice)}
      />
      <TextField
        control={control}
        name="peakHourlyPrice"
        inputMode="decimal"
        label={t('diary.terms.peakPrice')}
        hint={lessonPrices(typed.peakHourlyPrice) ?? t('diary.terms.peakHint')}
      />
      <Heading>{t('diary.terms.time')}</Heading>
      <ChoiceField
        control={control}
        name="breakMin"
        label={t('diary.terms.break')}
        hint={t('diary.terms.breakHint')}
        options={optionsWith(BREAKS_MIN, provider.breakMin, (count) =>
          count === 0 ? t('diary.terms.noBreak') : t('common.minutes', { count }),
        )}
      />
      <ChoiceField
        control={control}
        name="noticeHours"
        label={t('diary.terms.notice')}
        hint={t('diary.terms.noticeHint')}
        options={optionsWith(NOTICES_HOURS, provider.noticeHours, (count) =>
          count % 24 === 0
            ? t('diary.terms.days', { count: count / 24 })
            : t('diary.terms.hours', { count }),
        )}
      />
    </SavingScreen>
  );
}

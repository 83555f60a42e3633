import { addDays, type LocalDate } from '@dlt/domain/calendar';
import { INSTRUCTOR_SORTS } from '@dlt/domain/contract/instructors';
import { TRANSMISSIONS, type Transmission } from '@dlt/domain/contract/vehicles';
import { typedAmount } from '@dlt/domain/typedAmount';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { Button } from '@/components/Button';
import { Chip, ChipStrip } from '@/components/Chip';
import { ChoiceSheet } from '@/components/ChoiceSheet';
import { TextField } from '@/components/Form/TextField';
import { Sheet, type SheetProps } from '@/components/Sheet';
import { useRegion } from '@/hooks/useAccount';
import { useFormats } from '@/hooks/useFormats';
import { useToday } from '@/hooks/useToday';
import { useValidatedForm } from '@/hooks/useValidatedForm';

export interface Filters {
  sort: (typeof INSTRUCTOR_SORTS)[number];
  transmission?: Transmission;
  maxPrice?: number;
  date?: LocalDate;
}

const DAYS_TO_CHOOSE_FROM = 28;
const SHORT_DAY = { weekday: 'short', day: 'numeric', month: 'short' } as const;

export function InstructorFilters({
  filters,
  onChange,
}: {
  filters: Filters;
  onChange: (filters: Filters) => void;
}): ReactNode {
  const { t } = useTranslation();
  const formats = useFormats();
  const today = useToday();
  const [editing, setEditing] = useState<keyof Filters>();
  const { sort, transmission, maxPrice, date } = filters;

  const chip = (name: keyof Filters, chosen: string | undefined): ReactNode => (
    <Chip
      icon="chevron-down"
      label={chosen ?? t(`booking.filter.${name}`)}
      selected={chosen !== undefined}
      onPress={() => setEditing(name)}
    />
  );
  const sheetFor = (name: keyof Filters): Pick<SheetProps, 'open' | 'onClose'> => ({
    open: editing === name,
    onClose: () => setEditing(undefined),
  });
  const change = (changed: Partial<Filters>): void => {
    onChange({ ...filters, ...changed });
    setEditing(undefined);
  };
  const any = { value: undefined, label: t('booking.filter.any') };
  const days = Array.from({ length: DAYS_TO_CHOOSE_FROM }, (_, ahead) => addDays(today, ahead));

  return (
    <>
      <ChipStrip>
        <Chip
          icon="swap-vertical"
          label={t(`booking.sort.${sort}`)}
          onPress={() => setEditing('sort')}
        />
        {chip('transmission', transmission && t(`common.transmission.${transmission}`))}
        {chip(
          'maxPrice',
          maxPrice === undefined
            ? undefined
            : t('booking.filter.upTo', { price: formats.money(maxPrice) }),
        )}
        {chip('date', date && formats.date(date, SHORT_DAY))}
      </ChipStrip>

      <ChoiceSheet
        {...sheetFor('sort')}
        label={t('booking.filter.sort')}
        value={sort}
        onChange={(value) => change({ sort: value })}
        options={INSTRUCTOR_SORTS.map((value) => ({ value, label: t(`booking.sort.${value}`) }))}
      />
      <ChoiceSheet
        {...sheetFor('transmission')}
        label={t('booking.filter.transmission')}
        value={transmission}
        onChange={(value) => change({ transmission: value })}
        options={[
          any,
          ...TRANSMISSIONS.map((value) => ({ value, label: t(`common.transmission.${value}`) })),
        ]}
      />
      <ChoiceSheet
        {...sheetFor('date')}
        label={t('booking.filter.date')}
        value={date}
        onChange={(value) => change({ date: value })}
        options={[any, ...days.map((value) => ({ value, label: formats.date(value, SHORT_DAY) }))]}
      />
      <Sheet {...sheetFor('maxPrice')} title={t('booking.filter.maxPrice')}>
        <PriceLimit limit={maxPrice} onChange={(value) => change({ maxPrice: value })} />
      </Sheet>
    </>
  );
}

function PriceLimit({
  limit,
  onChange,
}: {
  limit?: number;
  onChange: (limit?: number) => void;
}): ReactNode {
  const { t } = useTranslation();
  const schema = z.object({ price: typedAmount(useRegion().currency) });
  const { control, handleSubmit } = useValidatedForm(schema, { price: String(limit ?? '') });
  const apply = handleSubmit(({ price }) => onChange(price));

  return (
    <>
      <TextField
        control={control}
        name="price"
        label={t('booking.filter.mostPerHour')}
        inputMode="decimal"
        onSubmitEditing={apply}
      />
      <Button label={t('booking.filter.apply')} onPress={apply} />
      <Button
        variant="outlined"
        label={t('booking.filter.anyPrice')}
        onPress={() => onChange(undefined)}
      />
    </>
  );
}

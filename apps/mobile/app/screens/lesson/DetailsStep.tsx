import { note as noteRule } from '@dlt/domain/contract/values';
import { lessonEnd } from '@dlt/domain/jobTimes';
import { FREE_CHANGE_HOURS } from '@dlt/domain/lifecycle';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { Callout } from '@/components/Callout';
import { Card } from '@/components/Card';
import { PlaceBox } from '@/components/Form/PlaceBox';
import { TextBox } from '@/components/Form/TextBox';
import { Column, Row, Rule } from '@/components/Layout';
import { ListRow } from '@/components/ListRow';
import { Portrait } from '@/components/Portrait';
import { Text } from '@/components/Text';
import { useFormats } from '@/hooks/useFormats';
import { OtherStarts } from './OtherStarts';
import { PickupBox } from './PickupBox';
import type { Booking } from './useBooking';

export interface DetailsProps {
  booking: Booking;
  onChangeTime: () => void;
}

export function DetailsStep(props: DetailsProps): ReactNode {
  const { t } = useTranslation();
  const { booking } = props;
  const { quote, dropOff, note, moves, choose } = booking;

  return (
    <>
      {!quote && <OtherStarts {...props} />}
      {quote && moves && <Callout signal="accent" message={t('booking.mustAcceptAgain')} />}
      <PickupBox booking={booking} />
      <Column gap={0}>
        <PlaceBox
          purpose="destination"
          label={t('booking.dropOff')}
          value={dropOff ?? undefined}
          onChange={(place) => choose({ dropOff: place, placesChanged: true })}
        />
        {dropOff && (
          <Button
            variant="quiet"
            label={t('booking.endAtPickup')}
            onPress={() => choose({ dropOff: null, placesChanged: true })}
          />
        )}
      </Column>
      <TextBox
        multiline
        label={t('booking.note')}
        placeholder={t('booking.noteExample')}
        maxLength={noteRule.maxLength ?? undefined}
        value={note}
        onChangeText={(typed) => choose({ note: typed, noteTyped: true })}
      />
      <Summary {...props} />
    </>
  );
}

function Summary({
  booking: { quote, instructor, durationMin },
  onChangeTime,
}: DetailsProps): ReactNode {
  const { t } = useTranslation();
  const { day, time, money } = useFormats();
  if (!quote) return null;

  const { start, priceCash } = quote;
  return (
    <>
      <Card style={{ gap: 4 }}>
        <Row gap={12}>
          <Portrait photoUrl={instructor.photoUrl} size={40} />
          <Text weight="semibold" grow>
            {instructor.name}
          </Text>
        </Row>
        <ListRow
          icon="calendar-outline"
          title={`${day(start)}, ${time(start)}–${time(lessonEnd({ start, durationMin }))}`}
          detail={t('trips.lessonOf', { count: durationMin })}
          onPress={onChangeTime}
        />
        <Rule />
        <Row wrap justify="space-between" style={{ paddingTop: 6 }}>
          <Text weight="semibold">{t('common.cashOnly')}</Text>
          <Text size="title" weight="bold">
            {money(priceCash)}
          </Text>
        </Row>
        <Text size="small" tone="muted">
          {t('booking.payAfter')}
        </Text>
      </Card>
      <Text size="small" tone="muted">
        {t('booking.changeRule', { count: FREE_CHANGE_HOURS })}
      </Text>
    </>
  );
}

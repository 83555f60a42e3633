import type { Trip } from '@dlt/domain/contract/trips';
import { note } from '@dlt/domain/contract/values';
import { isInTimeToRate } from '@dlt/domain/lifecycle';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { announce } from '@/components/Banner';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import { TextBox } from '@/components/Form/TextBox';
import { Column, Row } from '@/components/Layout';
import { StarChoice, Stars } from '@/components/Stars';
import { Text } from '@/components/Text';
import { serverNow } from '@/config/serverClock';
import { useRateTripMutation } from '@/store/trips';

/** A customer's rating of a completed trip, or the stars to give one while there is time. */
export function RateTrip({ trip }: { trip: Trip }): ReactNode {
  const { t } = useTranslation();
  const [stars, setStars] = useState(0);
  const [comment, setComment] = useState('');
  const [rateTrip] = useRateTripMutation();
  if (trip.side !== 'customer' || trip.status !== 'completed') return null;

  if (trip.rating) {
    return (
      <Row wrap>
        <Text size="small" tone="muted">
          {t('trips.rating.yours')}
        </Text>
        <Stars stars={trip.rating.stars} />
      </Row>
    );
  }
  if (!trip.provider || !trip.completedAt || !isInTimeToRate(trip.completedAt, serverNow()))
    return null;

  async function send(): Promise<void> {
    await rateTrip({ params: { id: trip.id }, body: { stars, comment } }).unwrap();
    announce({ message: t('trips.rating.thanks') });
  }

  const question = t(`trips.rating.ask.${trip.kind}`);
  return (
    <Column gap={0}>
      <Text centred size="small" tone="muted">
        {question}
      </Text>
      <StarChoice stars={stars} onChange={setStars} />
      <ConfirmSheet
        open={stars > 0}
        onClose={() => setStars(0)}
        title={question}
        confirmLabel={t('trips.rating.send')}
        onConfirm={send}
      >
        <StarChoice stars={stars} onChange={setStars} />
        <TextBox
          multiline
          label={t('trips.rating.comment')}
          hint={trip.kind === 'lesson' ? t('trips.rating.commentIsShown') : undefined}
          value={comment}
          onChangeText={setComment}
          maxLength={note.maxLength ?? undefined}
        />
      </ConfirmSheet>
    </Column>
  );
}

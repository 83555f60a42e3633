import { StackActions, useNavigation } from '@react-navigation/native';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { announce } from '@/components/Banner';
import { Button, GlyphButton } from '@/components/Button';
import { Callout } from '@/components/Callout';
import { LeaveGuard } from '@/components/LeaveGuard';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { useFormats } from '@/hooks/useFormats';
import { DetailsStep } from './DetailsStep';
import { TimeStep } from './TimeStep';
import { startsWithTime, useBooking, type BookingSubject } from './useBooking';

export function BookingSteps(subject: BookingSubject): ReactNode {
  const { t } = useTranslation();
  const { dayAndTime, money } = useFormats();
  const navigation = useNavigation();
  const booking = useBooking(subject);
  const { purpose, step, quote, pickup, sent, moves, unchanged, failure } = booking;
  const needsAnswer = purpose === 'new' || purpose === 'again' || moves;
  const title = t(`booking.title.${purpose}`);

  useEffect(() => {
    if (!sent) return;
    announce({ message: t(needsAnswer ? 'booking.requested' : 'booking.changed') });
    navigation.dispatch(
      StackActions.popTo('Tabs', { screen: 'Bookings', params: { when: 'upcoming' } }),
    );
  }, [sent, needsAnswer, navigation, t]);

  function goOn(): void {
    // From here the pickup stays put, even if it was following the phone.
    booking.choose({ ...(pickup && { pickup }), placesChanged: false, step: 'details' });
  }
  const changeTime = (): void => booking.choose({ step: 'time' });

  return (
    <>
      {step === 'time' ? (
        <Screen
          key="time"
          title={title}
          footer={
            <>
              {quote && (
                <Text centred size="small" weight="semibold">
                  {dayAndTime(quote.start)} · {money(quote.priceCash)}
                </Text>
              )}
              <Button
                online
                label={t('common.continue')}
                disabled={!quote || (purpose === 'move' && unchanged)}
                onPress={goOn}
              />
            </>
          }
        >
          <TimeStep booking={booking} />
        </Screen>
      ) : (
        <Screen
          key="details"
          title={title}
          {...(startsWithTime(purpose) && {
            left: <GlyphButton icon="arrow-back" label={t('common.back')} onPress={changeTime} />,
          })}
          footer={
            <>
              {quote && failure && <Callout signal="danger" message={failure.message} />}
              <Button
                online
                label={t('booking.confirm')}
                disabled={!quote || !pickup || (unchanged && !failure)}
                busy={booking.sending}
                onPress={booking.confirm}
              />
            </>
          }
        >
          <DetailsStep booking={booking} onChangeTime={changeTime} />
        </Screen>
      )}
      <LeaveGuard
        onBack={!sent && step === 'details' && startsWithTime(purpose) ? changeTime : undefined}
        unsaved={
          !sent && Boolean(booking.noteTyped) && booking.note !== (subject.lesson?.note ?? '')
        }
      />
    </>
  );
}

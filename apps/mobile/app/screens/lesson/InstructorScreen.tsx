import type { InstructorPage } from '@dlt/domain/contract/instructors';
import { EVENING_FROM } from '@dlt/domain/lessonPrices';
import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Column, Row } from '@/components/Layout';
import { ListRow } from '@/components/ListRow';
import { Loaded, visibleData } from '@/components/Loaded';
import { Photo } from '@/components/Photo';
import { Screen } from '@/components/Screen';
import { Stars } from '@/components/Stars';
import { Heading, Text } from '@/components/Text';
import { colours, radii } from '@/constants/theme';
import { useFormats } from '@/hooks/useFormats';
import { useGetInstructorQuery } from '@/store/lessons';
import { InstructorSummary } from './InstructorSummary';
import { useLessonPickup } from './useLessonPickup';

export function InstructorScreen({
  route,
}: StaticScreenProps<{ instructorId: string; day?: string }>): ReactNode {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const page = useGetInstructorQuery({
    params: { id: route.params.instructorId },
    query: { ...useLessonPickup().area },
  });

  return (
    <Screen
      title={t('booking.instructor')}
      footer={
        <Button
          online
          label={t('booking.chooseTime')}
          disabled={!visibleData(page)?.nextStart}
          onPress={() => navigate('BookLesson', route.params)}
        />
      }
    >
      <Loaded query={page} rowHeight={130}>
        {(instructor) => (
          <>
            <Card>
              <InstructorSummary instructor={instructor} />
            </Card>
            <Terms {...instructor} />
            <Checks {...instructor} />
            <Car {...instructor} />
            <RecentRatings {...instructor} />
          </>
        )}
      </Loaded>
    </Screen>
  );
}

function Terms({ peakHourlyPrice, noticeHours }: InstructorPage): ReactNode {
  const { t } = useTranslation();
  const { money } = useFormats();
  return (
    <Column gap={0}>
      {peakHourlyPrice !== null && (
        <ListRow
          icon="moon-outline"
          title={`${money(peakHourlyPrice)} ${t('booking.anHour')}`}
          detail={t('booking.peakHours', { from: EVENING_FROM })}
        />
      )}
      <ListRow icon="time-outline" title={t('booking.notice', { count: noticeHours })} />
    </Column>
  );
}

function Checks({ checks }: InstructorPage): ReactNode {
  const { t } = useTranslation();
  const { date } = useFormats();
  return (
    <Column gap={0}>
      <Heading>{t('booking.checked')}</Heading>
      {checks.map(({ document, validThrough }) => (
        <ListRow
          key={document}
          icon="shield-checkmark-outline"
          title={t(`booking.document.${document}`)}
          detail={t('booking.validUntil', { date: date(validThrough) })}
        />
      ))}
    </Column>
  );
}

function Car({
  vehicle: { make, model, colour },
  transmission,
  vehiclePhotoUrl,
}: InstructorPage): ReactNode {
  const { t } = useTranslation();
  return (
    <Column gap={8}>
      <Heading>{t('booking.car')}</Heading>
      {vehiclePhotoUrl ? (
        <Photo
          path={vehiclePhotoUrl}
          alt={t('booking.car')}
          style={{ aspectRatio: 16 / 9, borderRadius: radii.card, backgroundColor: colours.fill }}
        />
      ) : null}
      <Text>
        {[`${make} ${model}`, colour, t(`common.transmission.${transmission}`)].join(' · ')}
      </Text>
    </Column>
  );
}

function RecentRatings({ recentRatings }: InstructorPage): ReactNode {
  const { t } = useTranslation();
  const formats = useFormats();
  return (
    <Column gap={8}>
      <Heading>{t('booking.recentRatings')}</Heading>
      {recentRatings.length === 0 && <Text tone="muted">{t('booking.noRatings')}</Text>}
      {recentRatings.map(({ id, stars, comment, date }) => (
        <Card key={id}>
          <Row wrap justify="space-between">
            <Stars stars={stars} />
            <Text size="caption" tone="muted">
              {formats.date(date)}
            </Text>
          </Row>
          {comment ? <Text size="small">{comment}</Text> : null}
        </Card>
      ))}
    </Column>
  );
}

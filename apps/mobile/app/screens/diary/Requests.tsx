import type { Lesson } from '@dlt/domain/contract/trips';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AnswerRequest } from '@/components/AnswerRequest';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Column, Row } from '@/components/Layout';
import { Tappable } from '@/components/Tappable';
import { Text } from '@/components/Text';
import { colours } from '@/constants/theme';
import { useFormats } from '@/hooks/useFormats';
import { nameOf } from '@/utils/places';

/** The most urgent request, with the others a tap away so that the grid stays in view. */
export function Requests({ requests }: { requests: Lesson[] }): ReactNode {
  const { t } = useTranslation();
  const [showsAll, setShowsAll] = useState(false);
  if (requests.length === 0) return null;
  return (
    <Column gap={8}>
      {(showsAll ? requests : requests.slice(0, 1)).map((lesson) => (
        <RequestCard key={lesson.id} lesson={lesson} />
      ))}
      {requests.length > 1 && (
        <Button
          variant="quiet"
          aria-expanded={showsAll}
          label={
            showsAll
              ? t('diary.requests.fewer')
              : t('diary.requests.all', { count: requests.length })
          }
          onPress={() => setShowsAll(!showsAll)}
        />
      )}
    </Column>
  );
}

function RequestCard({ lesson }: { lesson: Lesson }): ReactNode {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { dayAndTime, money } = useFormats();
  const { id, customer, start, durationMin, priceCash, pickup, dropOff } = lesson;
  return (
    <Card role="group" aria-label={customer?.name} style={{ borderColor: colours.warning }}>
      <Tappable onPress={() => navigate('Trip', { tripId: id })} style={{ gap: 2 }}>
        <Row wrap justify="space-between">
          <Text weight="semibold">{customer?.name}</Text>
          <Text weight="semibold">{money(priceCash)}</Text>
        </Row>
        <Text size="small">
          {dayAndTime(start)} · {t('common.minutes', { count: durationMin })}
        </Text>
        <Text size="small" tone="muted">
          {[pickup, dropOff].flatMap((place) => (place ? nameOf(place) : [])).join(' → ')}
        </Text>
      </Tappable>
      <AnswerRequest lesson={lesson} />
    </Card>
  );
}

import type { Lesson } from '@dlt/domain/contract/trips';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { announceFailure } from '@/components/Banner';
import { Button } from '@/components/Button';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import { Row } from '@/components/Layout';
import { Text } from '@/components/Text';
import { haptics } from '@/device/haptics';
import { useFormats } from '@/hooks/useFormats';
import { useSettled } from '@/hooks/useSettled';
import { useChangeStatusMutation } from '@/store/trips';

/** An instructor's two answers to a lesson request, and when the chance to give one ends. */
export function AnswerRequest({ lesson }: { lesson: Lesson }): ReactNode {
  const { t } = useTranslation();
  const { dayAndTime } = useFormats();
  const [changeStatus, { isLoading }] = useChangeStatusMutation();
  const [declining, setDeclining] = useState(false);
  const { id, start, durationMin } = lesson;
  // The next request takes the place of one just answered, right under the finger.
  const settled = useSettled([id, start, durationMin].join());
  const answer = (status: 'confirmed' | 'declined', reason?: string): Promise<unknown> =>
    changeStatus({
      params: { id },
      body: { status, reason, expectedTime: { start, durationMin } },
    }).unwrap();

  return (
    <>
      {lesson.expiresAt && (
        <Text size="small" weight="medium" tone="warning">
          {t('diary.requests.answerBy', { deadline: dayAndTime(lesson.expiresAt) })}
        </Text>
      )}
      <Row wrap>
        <Button
          online
          grow
          variant="outlined"
          label={t('common.decline')}
          onPress={() => setDeclining(true)}
        />
        <Button
          online
          grow
          label={t('common.accept')}
          disabled={!settled}
          busy={isLoading && !declining}
          onPress={() => answer('confirmed').then(haptics.success, announceFailure)}
        />
      </Row>
      <ConfirmSheet
        danger
        open={declining}
        onClose={() => setDeclining(false)}
        title={t('diary.requests.declineTitle')}
        message={t('diary.requests.declineHelp')}
        reason="optional"
        confirmLabel={t('diary.requests.declineConfirm')}
        onConfirm={(reason) => answer('declined', reason)}
      />
    </>
  );
}

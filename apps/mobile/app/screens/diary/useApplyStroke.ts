import { useTranslation } from 'react-i18next';
import { announce } from '@/components/Banner';
import { serverNow } from '@/config/serverClock';
import { useRegion } from '@/hooks/useAccount';
import { useEditTimeMutation } from '@/store/diary';
import { editOf, type Stroke } from './grid/strokes';

/** Saves a stroke, or says why it changes nothing. It rejects when the server refuses. */
export function useApplyStroke(): (stroke: Stroke) => Promise<void> {
  const { t } = useTranslation();
  const { timeZone } = useRegion();
  const [editTime] = useEditTimeMutation();
  return async (stroke) => {
    const edit = editOf(stroke, serverNow(), timeZone);
    if (edit.spans.length > 0) await editTime(edit).unwrap();
    else announce({ signal: 'warning', message: t(`diary.nothingTo.${edit.action}`) });
  };
}

import type { Place } from '@dlt/domain/contract/values';
import type { Point } from '@dlt/domain/geo';
import { blurred } from '@dlt/domain/travel';
import { useMyPlace } from '@/hooks/useMyPlace';
import { useRemembered } from '@/hooks/useRemembered';
import { useListPickupsQuery } from '@/store/pickups';

interface Pickup {
  place: Place;
  note?: string | null;
}

interface LessonPickup extends Partial<Pickup> {
  /** All that the lists need to know of it, which keeps the door itself out of URLs. */
  area?: Point;
  choose: (pickup: Pickup | undefined) => void;
}

/** Where a new booking starts from: the place chosen for it, or the default pickup, or here. */
export function useLessonPickup(): LessonPickup {
  const [chosen, choose] = useRemembered<Pickup>('lessonPickup');
  const usual = useListPickupsQuery().data?.items.find(({ isDefault }) => isDefault);
  const here = useMyPlace().place;
  const { place = here, note } = chosen ?? usual ?? {};
  return { place, note, area: place && blurred(place), choose };
}

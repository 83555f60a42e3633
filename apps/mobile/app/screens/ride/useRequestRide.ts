import type { Input } from '@dlt/domain/contract';
import type { Trip } from '@dlt/domain/contract/trips';
import { StackActions, useNavigation } from '@react-navigation/native';
import { announceFailure } from '@/components/Banner';
import { haptics } from '@/device/haptics';
import { useRequestRideMutation } from '@/store/rides';

export type RideOrder = Input<'requestRide'>['body'];

/** The order that would ask for this ride again. */
export function orderOf(trip: Trip): RideOrder | undefined {
  if (trip.kind !== 'ride' || !trip.pickup || !trip.destination) return undefined;
  const { pickup, destination, carClass, customType, customRequest, note } = trip;
  return { pickup, destination, carClass, customType, customRequest, note };
}

/** Requests a ride, and puts its tracking in place of the present screen. */
export function useRequestRide(
  onRequested?: () => void,
): [request: (order: RideOrder) => Promise<void>, busy: boolean] {
  const { dispatch } = useNavigation();
  const [requestRide, { isLoading, isSuccess }] = useRequestRideMutation();

  function follow({ id }: Trip): void {
    haptics.success();
    onRequested?.();
    dispatch(StackActions.replace('Tracking', { tripId: id }));
  }

  return [
    (body) => requestRide({ body }).unwrap().then(follow, announceFailure),
    isLoading || isSuccess,
  ];
}

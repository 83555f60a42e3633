import type { StatusChange, Trip } from '@dlt/domain/contract/trips';
import { useChangeStatusMutation } from '@/store/trips';

/** Changes this trip's status, rejecting with the server's refusal. */
export function useMove({ id }: Trip): (change: StatusChange) => Promise<Trip> {
  const [changeStatus] = useChangeStatusMutation();
  return (body) => changeStatus({ params: { id }, body }).unwrap();
}

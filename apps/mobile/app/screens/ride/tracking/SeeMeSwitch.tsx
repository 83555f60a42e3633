import type { Trip } from '@dlt/domain/contract/trips';
import { AWAITING_CAR } from '@dlt/domain/statuses';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { announceFailure } from '@/components/Banner';
import { LocationHelp } from '@/components/LocationHelp';
import { SwitchRow } from '@/components/SwitchRow';
import { useLocationAccess } from '@/hooks/useLocationAccess';
import { useSetCustomerVisibleMutation } from '@/store/trips';

export function SeeMeSwitch({
  trip: { id, kind, status, customerVisible },
}: {
  trip: Trip;
}): ReactNode {
  const { t } = useTranslation();
  const { ask } = useLocationAccess();
  const [setVisible] = useSetCustomerVisibleMutation();
  const [wanted, setWanted] = useState(customerVisible);
  if (!AWAITING_CAR.includes(status)) return null;

  async function change(visible: boolean): Promise<void> {
    const allowed = !visible || (await ask());
    setWanted(visible);
    if (allowed)
      await setVisible({ params: { id }, body: { visible } }).unwrap().catch(announceFailure);
  }

  return (
    <>
      <SwitchRow title={t(`tracking.seeMe.${kind}`)} value={customerVisible} onChange={change} />
      {wanted && <LocationHelp purpose="sharing" />}
    </>
  );
}

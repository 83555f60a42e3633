import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { announceFailure } from '@/components/Banner';
import { haptics } from '@/device/haptics';
import { useChangeTermsMutation } from '@/store/account';
import { useMyProvider } from './useAccount';
import { useLocationFirst } from './useLocationFirst';

interface Presence {
  /** Undefined while it loads. */
  online: boolean | undefined;
  changing: boolean;
  setOnline: (online: boolean) => Promise<void>;
  /** The sheet that says why going online did not work. */
  explanation: ReactNode;
}

export function usePresence(): Presence {
  const { t } = useTranslation();
  const [changeTerms, { isLoading }] = useChangeTermsMutation();
  const { mayShare, explanation } = useLocationFirst(t('job.presence.stillOffline'));

  async function setOnline(online: boolean): Promise<void> {
    if (online && !(await mayShare())) return;
    await changeTerms({ body: { online } }).unwrap().then(haptics.tap, announceFailure);
  }

  return { online: useMyProvider()?.online, changing: isLoading, setOnline, explanation };
}

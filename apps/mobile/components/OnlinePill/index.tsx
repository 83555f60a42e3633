import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pill } from '@/components/Pill';
import { usePresence } from '@/hooks/usePresence';

export function OnlinePill(): ReactNode {
  const { t } = useTranslation();
  const { online = false, changing, setOnline, explanation } = usePresence();
  return (
    <>
      <Pill
        compact
        label={t('job.presence.label')}
        options={[
          { value: false, label: t('job.presence.offline') },
          { value: true, label: t('job.presence.online') },
        ]}
        value={online}
        disabled={changing}
        onChange={setOnline}
      />
      {explanation}
    </>
  );
}

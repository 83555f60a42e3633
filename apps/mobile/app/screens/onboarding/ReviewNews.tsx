import { applicationForm, type ProviderProfile } from '@dlt/domain/contract/providers';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { Callout } from '@/components/Callout';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import { STANDING_LOOKS } from '@/components/StandingBadge';
import { useMe } from '@/hooks/useAccount';
import { useStanding } from '@/hooks/useStanding';
import { useApplyMutation } from '@/store/verification';

/** What the operator said, or what is yet to be reviewed. */
export function ReviewNews({ provider }: { provider: ProviderProfile }): ReactNode {
  const { t } = useTranslation();
  const { name } = useMe();
  const { standing } = useStanding(provider);
  const { application } = provider;
  const verified = provider.status === 'verified';
  const wayBack = verified && standing !== 'lapsed' && <DropChanges provider={provider} />;

  if (application?.reason) {
    const title = t(verified ? 'onboarding.renewal.rejected' : 'onboarding.toMend');
    return (
      <Callout signal="warning" title={title} message={application.reason}>
        {wayBack}
      </Callout>
    );
  }
  if (name !== (application?.credentials ?? provider).name)
    return <Callout message={t('onboarding.newName')} />;
  if (!verified || !application) return null;
  return (
    <Callout
      {...STANDING_LOOKS.pending}
      title={t('onboarding.renewal.pending')}
      message={t('onboarding.renewal.meanwhile')}
    >
      {wayBack}
    </Callout>
  );
}

/** Sending back what is in force ends the application. */
function DropChanges({ provider }: { provider: ProviderProfile }): ReactNode {
  const { t } = useTranslation();
  const [asking, setAsking] = useState(false);
  const [apply] = useApplyMutation();
  const label = t('onboarding.renewal.drop');
  return (
    <>
      <Button variant="outlined" label={label} onPress={() => setAsking(true)} />
      <ConfirmSheet
        danger
        open={asking}
        onClose={() => setAsking(false)}
        title={label}
        confirmLabel={label}
        message={t('onboarding.renewal.dropEffect')}
        onConfirm={() => apply({ body: applicationForm.parse(provider) }).unwrap()}
      />
    </>
  );
}

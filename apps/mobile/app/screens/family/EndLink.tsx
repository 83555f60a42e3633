import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import { useDismissInvitationMutation, useEndFamilyLinkMutation } from '@/store/family';

interface EndLinkProps {
  linkId: string;
  how: 'withdraw' | 'dismiss' | 'revoke' | 'leave';
  /** Who is at the other end, if that is known. */
  name: string | null;
}

export function EndLink({ linkId, how, name }: EndLinkProps): ReactNode {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const [endLink] = useEndFamilyLinkMutation();
  const [dismiss] = useDismissInvitationMutation();
  const end = how === 'dismiss' ? dismiss : endLink;
  const action = t(`family.${how}.action`);

  return (
    <>
      <Button
        variant="quietDanger"
        label={action}
        aria-label={name ? `${action}: ${name}` : action}
        onPress={() => setOpen(true)}
      />
      <ConfirmSheet
        danger
        open={open}
        onClose={() => setOpen(false)}
        title={t(`family.${how}.title`)}
        message={t(`family.${how}.message`, { name })}
        confirmLabel={action}
        onConfirm={() => end({ params: { id: linkId } }).unwrap()}
      />
    </>
  );
}

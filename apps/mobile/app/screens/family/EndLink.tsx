import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import { useEndFamilyLinkMutation } from '@/store/family';

interface EndLinkProps {
  linkId: string;
  how: 'withdraw' | 'revoke' | 'leave';
  /** Who is at the other end. */
  name: string | null;
}

export function EndLink({ linkId, how, name }: EndLinkProps): ReactNode {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const [endLink] = useEndFamilyLinkMutation();
  const action = t(`family.${how}.action`);

  return (
    <>
      <Button
        variant="quietDanger"
        label={action}
        aria-label={`${action}: ${name}`}
        onPress={() => setOpen(true)}
      />
      <ConfirmSheet
        danger
        open={open}
        onClose={() => setOpen(false)}
        title={t(`family.${how}.title`)}
        message={t(`family.${how}.message`, { name })}
        confirmLabel={action}
        onConfirm={() => endLink({ params: { id: linkId } }).unwrap()}
      />
    </>
  );
}

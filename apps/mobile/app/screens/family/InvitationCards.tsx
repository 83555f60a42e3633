import type { FamilyLink } from '@dlt/domain/contract/family';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Badge } from '@/components/Badge';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { CopyButton } from '@/components/CopyButton';
import { Row } from '@/components/Layout';
import { ListRow } from '@/components/ListRow';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { colours, radii } from '@/constants/theme';
import { useFormats } from '@/hooks/useFormats';
import { CodeForm } from './CodeForm';
import { EndLink } from './EndLink';

export function SentInvitation({ link }: { link: FamilyLink }): ReactNode {
  const { t } = useTranslation();
  const { dayAndTime } = useFormats();
  const { id, invitePhone, code = '', locked, expiresAt } = link;

  return (
    <Card>
      <Row wrap justify="space-between">
        <Text weight="medium">{invitePhone}</Text>
        <Badge
          signal={locked ? 'danger' : 'warning'}
          label={t(locked ? 'family.invite.locked' : 'family.invite.pending')}
        />
      </Row>
      {locked ? (
        <Text size="small" tone="muted">
          {t('family.invite.lockedHelp')}
        </Text>
      ) : (
        <>
          <Row style={styles.codeBox}>
            <Text grow selectable size="display" weight="bold" style={styles.code}>
              {code}
            </Text>
            <CopyButton text={code} label={t('family.invite.copy')} />
          </Row>
          <Text size="small" tone="muted">
            {t('family.invite.passOn', { until: expiresAt && dayAndTime(expiresAt) })}
          </Text>
        </>
      )}
      <EndLink linkId={id} how="withdraw" name={invitePhone} />
    </Card>
  );
}

export function ReceivedInvitation({ link: { id, expiresAt } }: { link: FamilyLink }): ReactNode {
  const { t } = useTranslation();
  const { dayAndTime } = useFormats();
  const [open, setOpen] = useState(false);

  return (
    <Card highlighted>
      <ListRow
        icon="mail-unread-outline"
        title={t('family.accept.invited')}
        detail={t('family.accept.until', { until: expiresAt && dayAndTime(expiresAt) })}
      />
      <Button
        grow
        variant="outlined"
        label={t('family.accept.action')}
        onPress={() => setOpen(true)}
      />
      <EndLink linkId={id} how="dismiss" name={null} />
      <Sheet firm open={open} onClose={() => setOpen(false)} title={t('family.accept.action')}>
        <CodeForm linkId={id} onAccepted={() => setOpen(false)} />
      </Sheet>
    </Card>
  );
}

const styles = StyleSheet.create({
  codeBox: {
    padding: 4,
    paddingLeft: 12,
    borderRadius: radii.field,
    backgroundColor: colours.fill,
  },
  code: { letterSpacing: 4 },
});

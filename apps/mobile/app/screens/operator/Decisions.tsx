import type { Decision, ProviderFile } from '@dlt/domain/contract/operator';
import { soonestExpiry } from '@dlt/domain/expiry';
import { needsReason, openDecisions } from '@dlt/domain/verification';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { announce } from '@/components/Banner';
import { Button, type ButtonProps } from '@/components/Button';
import { Callout } from '@/components/Callout';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import { Row } from '@/components/Layout';
import { Text } from '@/components/Text';
import { columnWidths } from '@/constants/theme';
import { useMe } from '@/hooks/useAccount';
import { useFormats } from '@/hooks/useFormats';
import { useReviewProviderMutation } from '@/store/verification';

const VARIANTS: Record<Decision, ButtonProps['variant']> = {
  verified: 'main',
  rejected: 'outlined',
  withdrawn: 'quietDanger',
};

export function Decisions({ file }: { file: ProviderFile }): ReactNode {
  const { t } = useTranslation();
  const [chosen, setChosen] = useState<Decision>();
  const isOwn = useMe().id === file.userId;
  const decisions = openDecisions(file).reverse();

  if (isOwn || decisions.length === 0) {
    return (
      <Text centred size="small" tone="muted">
        {t(isOwn ? 'operator.file.own' : 'operator.file.theirTurn')}
      </Text>
    );
  }
  return (
    <Row wrap style={styles.buttons}>
      {decisions.map((decision) => (
        <Button
          key={decision}
          grow
          online
          variant={VARIANTS[decision]}
          label={t(`operator.decision.${decision}.action`)}
          onPress={() => setChosen(decision)}
        />
      ))}
      {chosen && (
        <DecisionSheet file={file} decision={chosen} onClose={() => setChosen(undefined)} />
      )}
    </Row>
  );
}

interface DecisionSheetProps {
  file: ProviderFile;
  decision: Decision;
  onClose: () => void;
}

function DecisionSheet({ file, decision, onClose }: DecisionSheetProps): ReactNode {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const [review] = useReviewProviderMutation();
  const { userId, version, kind, validThrough, duplicates } = file;
  const sent = file.application?.credentials ?? file;
  const { expires } = soonestExpiry(sent);
  const facts = { name: sent.name, date: useFormats().date(expires) };
  const verifying = decision === 'verified';
  const endsSooner = kind === 'instructor' && validThrough !== null && expires < validThrough;

  async function decide(reason: string | undefined): Promise<void> {
    await review({ params: { userId }, body: { decision, reason, version } }).unwrap();
    announce({ message: t(`operator.decision.${decision}.done`, facts) });
    navigate('Operator', undefined, { pop: true, merge: true });
  }

  return (
    <ConfirmSheet
      open
      onClose={onClose}
      danger={!verifying}
      reason={needsReason(decision) ? 'required' : 'optional'}
      title={t(`operator.decision.${decision}.question`, facts)}
      message={t(`operator.decision.${decision}.effect`, facts)}
      confirmLabel={t(`operator.decision.${decision}.action`)}
      onConfirm={decide}
    >
      {verifying && duplicates.length > 0 && (
        <Callout signal="danger" message={t('operator.decision.despiteDuplicate')} />
      )}
      {verifying && endsSooner && (
        <Callout signal="warning" message={t('operator.decision.endsSooner', facts)} />
      )}
    </ConfirmSheet>
  );
}

const styles = StyleSheet.create({
  buttons: { width: '100%', maxWidth: columnWidths.phone, alignSelf: 'flex-end' },
});

import type { Change, CredentialField, ProviderFile } from '@dlt/domain/contract/operator';
import type { PhotoKind } from '@dlt/domain/contract/providers';
import { fieldsOf, validityOn } from '@dlt/domain/verification';
import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Badge } from '@/components/Badge';
import { Button } from '@/components/Button';
import { Callout } from '@/components/Callout';
import { Column } from '@/components/Layout';
import { StandingBadge } from '@/components/StandingBadge';
import { Text } from '@/components/Text';
import { useFormats } from '@/hooks/useFormats';
import { useToday } from '@/hooks/useToday';

export type TypedField = Exclude<CredentialField, PhotoKind>;

interface TypedDetailProps {
  file: ProviderFile;
  field: TypedField;
  /** Shares its line with another. */
  short?: boolean;
}

/** One value of an application, with what it was before and who else holds it. */
export function TypedDetail({ file, field, short }: TypedDetailProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const formats = useFormats();
  const today = useToday();
  const value = fieldsOf(file.application?.credentials ?? file)[field];
  if (value === null) return null;

  const isDate = field.endsWith('Expires');
  const validity = isDate ? validityOn(today, String(value)) : 'verified';
  const before = file.changes.find((change) => change.field === field)?.before;
  const holders = file.duplicates.filter((duplicate) => duplicate.field === field);

  function inWords(stored: NonNullable<Change['before']>): string {
    const text = String(stored);
    if (field === 'carClass' || field === 'customType' || field === 'transmission') {
      return t(`common.${field}.${text}`, { defaultValue: text });
    }
    return isDate ? formats.date(text) : text;
  }

  return (
    <Column gap={4} style={short ? styles.short : styles.long}>
      <Text size="small" tone="muted">
        {t(`onboarding.field.${field}`)}
      </Text>
      <Text selectable size="heading" weight="medium">
        {inWords(value)}
      </Text>
      {validity !== 'verified' && <StandingBadge standing={validity} />}
      {before ? (
        <Badge
          signal="warning"
          icon="create-outline"
          label={t('operator.file.was', { before: inWords(before) })}
        />
      ) : null}
      {holders.map(({ userId, name }) => (
        <Callout
          key={userId}
          signal="danger"
          icon="copy-outline"
          message={t('operator.file.heldBy', { name })}
        >
          <Button
            variant="outlined"
            label={t('operator.file.openOther')}
            onPress={() => navigation.dispatch(StackActions.push('ProviderFile', { userId }))}
          />
        </Callout>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  short: { flexGrow: 1, flexBasis: '45%' },
  long: { width: '100%' },
});

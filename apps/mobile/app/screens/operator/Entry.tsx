import { useNavigation } from '@react-navigation/native';
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { Column, Row } from '@/components/Layout';
import { Text } from '@/components/Text';
import { colours } from '@/constants/theme';

interface EntryProps {
  title: string;
  subtitle: string;
  detail?: string;
  /** Whose file a tap opens. */
  providerId?: string | null;
}

/** A row of an operator's list, with its badges as children. It stacks when the window is narrow. */
export function Entry({
  title,
  subtitle,
  detail,
  providerId,
  children,
}: PropsWithChildren<EntryProps>): ReactNode {
  const { navigate } = useNavigation();
  const open = providerId ? () => navigate('ProviderFile', { userId: providerId }) : undefined;
  return (
    <Card onPress={open}>
      <Row>
        <Row wrap grow>
          <Column gap={2} style={styles.half}>
            <Text weight="semibold">{title}</Text>
            <Text size="small" tone="muted">
              {subtitle}
            </Text>
          </Column>
          <Row wrap justify="space-between" style={styles.half}>
            <Text size="small">{detail}</Text>
            {children}
          </Row>
        </Row>
        {open && <Icon name="chevron-forward" size={18} colour={colours.faint} />}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ half: { flexGrow: 1, flexShrink: 1, flexBasis: 300 } });

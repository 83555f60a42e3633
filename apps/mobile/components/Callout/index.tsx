import type { PropsWithChildren, ReactNode } from 'react';
import { Card } from '@/components/Card';
import { Icon, type IconName } from '@/components/Icon';
import { Column, Row } from '@/components/Layout';
import { Text } from '@/components/Text';
import { signals, type Signal } from '@/constants/theme';

interface CalloutProps {
  message: string;
  title?: string;
  signal?: Signal;
  icon?: IconName;
}

/** Something the reader should know, which stays on the page. Its children are its actions. */
export function Callout({
  message,
  title,
  signal = 'neutral',
  icon,
  children,
}: PropsWithChildren<CalloutProps>): ReactNode {
  const { text, line, wash } = signals[signal];
  const isProblem = signal === 'warning' || signal === 'danger';
  return (
    <Card style={{ borderColor: line, backgroundColor: wash }}>
      <Row align="flex-start" role={isProblem ? 'alert' : undefined}>
        <Icon
          name={icon ?? (isProblem ? 'alert-circle-outline' : 'information-circle-outline')}
          size={18}
          colour={text}
        />
        <Column gap={2} grow>
          {title ? (
            <Text weight="semibold" style={{ color: text }}>
              {title}
            </Text>
          ) : null}
          <Text size="small">{message}</Text>
        </Column>
      </Row>
      {children}
    </Card>
  );
}

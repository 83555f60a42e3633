import type { PropsWithChildren, ReactNode } from 'react';
import { Card } from '@/components/Card';
import { Column } from '@/components/Layout';
import { Heading, Text } from '@/components/Text';

export function Group({
  title,
  note,
  children,
}: PropsWithChildren<{ title: string; note?: string }>): ReactNode {
  return (
    <Column gap={8}>
      <Heading>{title}</Heading>
      <Card style={{ gap: 0, paddingVertical: 4 }}>{children}</Card>
      {note ? (
        <Text size="small" tone="muted">
          {note}
        </Text>
      ) : null}
    </Column>
  );
}

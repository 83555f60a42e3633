import type { ReactNode } from 'react';
import { Icon, type IconName } from '@/components/Icon';
import { Column, Row } from '@/components/Layout';
import { Tappable, type TappableProps } from '@/components/Tappable';
import { Text } from '@/components/Text';
import { colours } from '@/constants/theme';

export interface ListRowProps extends Omit<TappableProps, 'children'> {
  title: string;
  /** A grey second line. */
  detail?: string | null;
  icon?: IconName;
  /** Red, for an action that destroys something. */
  danger?: boolean;
  /** What stands at the right. A row that can be tapped has a chevron by default. */
  accessory?: ReactNode;
}

export function ListRow({
  title,
  detail,
  icon,
  danger,
  accessory,
  ...props
}: ListRowProps): ReactNode {
  const chevron = props.onPress && <Icon name="chevron-forward" size={18} colour={colours.faint} />;
  const content = (
    <Row gap={12} style={{ paddingVertical: 8 }}>
      {icon && <Icon name={icon} size={22} colour={danger ? colours.danger : colours.ink} />}
      <Column gap={2} grow>
        <Text weight="medium" tone={danger ? 'danger' : 'ink'}>
          {title}
        </Text>
        {detail ? (
          <Text size="small" tone="muted">
            {detail}
          </Text>
        ) : null}
      </Column>
      {accessory === undefined ? chevron : accessory}
    </Row>
  );
  return props.onPress ? <Tappable {...props}>{content}</Tappable> : content;
}

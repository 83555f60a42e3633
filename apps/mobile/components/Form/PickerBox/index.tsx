import type { ReactNode } from 'react';
import { Outline, type Labelled } from '@/components/Form/Outline';
import { Icon, type IconName } from '@/components/Icon';
import { Row } from '@/components/Layout';
import { Tappable } from '@/components/Tappable';
import { Text } from '@/components/Text';

interface PickerBoxProps extends Labelled {
  /** The chosen value, in words. */
  shown: string | undefined;
  icon: IconName;
  onPress: () => void;
}

/** A field whose value is picked elsewhere, such as in a sheet. */
export function PickerBox({ shown, icon, onPress, ...labelled }: PickerBoxProps): ReactNode {
  return (
    <Outline {...labelled} resting={!shown}>
      <Tappable
        aria-label={shown ? `${labelled.label}: ${shown}` : labelled.label}
        onPress={onPress}
        style={{ flex: 1, padding: 12 }}
      >
        <Row>
          {/* A blank line keeps room for the resting label when text is large. */}
          <Text grow>{shown ?? ' '}</Text>
          <Icon name={icon} size={20} />
        </Row>
      </Tappable>
    </Outline>
  );
}

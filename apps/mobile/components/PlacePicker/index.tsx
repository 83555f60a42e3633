import type { Place } from '@dlt/domain/contract/values';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Modal } from 'react-native';
import { GlyphButton } from '@/components/Button';
import { Screen, TabAccessories } from '@/components/Screen';
import type { Picking, PinStart, Purpose } from './picking';
import { PinStep } from './PinStep';
import { SearchStep } from './SearchStep';

export interface PlacePickerProps extends Pick<Picking, 'onPick'> {
  open: boolean;
  onClose: () => void;
  title: string;
  purpose?: Purpose;
  /** The present choice, whose pin can then be moved. */
  value?: Place | null;
  /** Opens on the map, and not on the search. */
  startPin?: PinStart;
}

/** The one way to choose a place: my position, saved, recent, search, or a pin. It closes on a choice. */
export function PlacePicker(props: PlacePickerProps): ReactNode {
  return props.open ? <OpenPicker {...props} /> : null;
}

function OpenPicker({
  onClose,
  title,
  purpose = 'pickup',
  value,
  startPin,
  onPick,
}: PlacePickerProps): ReactNode {
  const { t } = useTranslation();
  const [typed, setTyped] = useState('');
  const [pin, setPin] = useState(startPin);
  const goBack = (): void => (pin && !startPin ? setPin(undefined) : onClose());

  const picking: Picking = {
    onPick(place, note) {
      onClose();
      onPick(place, note);
    },
    onPin(start) {
      Keyboard.dismiss();
      setPin(start);
    },
  };

  return (
    <Modal aria-label={title} statusBarTranslucent navigationBarTranslucent onRequestClose={goBack}>
      <TabAccessories value={null}>
        <Screen
          bleed
          title={title}
          left={<GlyphButton icon="arrow-back" label={t('common.back')} onPress={goBack} />}
        >
          {pin ? (
            <PinStep start={pin} purpose={purpose} onPick={picking.onPick} />
          ) : (
            <SearchStep
              {...picking}
              purpose={purpose}
              value={value}
              typed={typed}
              onType={setTyped}
            />
          )}
        </Screen>
      </TabAccessories>
    </Modal>
  );
}

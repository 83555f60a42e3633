import { savedPickupForm, type SavedPickup } from '@dlt/domain/contract/pickups';
import { StackActions, useNavigation } from '@react-navigation/native';
import { useEffect, useState, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button, GlyphButton } from '@/components/Button';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import { PlaceField } from '@/components/Form/PlaceField';
import { TextField } from '@/components/Form/TextField';
import { LeaveGuard } from '@/components/LeaveGuard';
import { PlacePicker } from '@/components/PlacePicker';
import { Screen } from '@/components/Screen';
import { SwitchRow } from '@/components/SwitchRow';
import { TownMap } from '@/components/TownMap';
import { radii } from '@/constants/theme';
import { useValidatedForm } from '@/hooks/useValidatedForm';
import {
  useAddPickupMutation,
  useRemovePickupMutation,
  useReplacePickupMutation,
} from '@/store/pickups';

export function PickupForm({
  title,
  initial,
}: {
  title: string;
  initial: Partial<SavedPickup>;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { control, handleSubmit, formState, showFailure } = useValidatedForm(savedPickupForm, {
    place: undefined,
    ...initial,
  });
  const place = useController({ control, name: 'place' }).field;
  const isDefault = useController({ control, name: 'isDefault' }).field;
  const [add] = useAddPickupMutation();
  const [replace] = useReplacePickupMutation();
  const [remove] = useRemovePickupMutation();
  const [asking, setAsking] = useState<'pin' | 'removal'>();
  const stopAsking = (): void => setAsking(undefined);
  const { id, label: name } = initial;

  // Leaving waits for a render, in which the guard stands down.
  const [finished, setFinished] = useState(false);
  const finish = (): void => setFinished(true);
  useEffect(() => {
    if (finished) navigation.dispatch(StackActions.popTo('Pickups'));
  }, [finished, navigation]);

  const save = handleSubmit((body) =>
    (id ? replace({ params: { id }, body }) : add({ body })).unwrap().then(finish, showFailure),
  );

  return (
    <Screen
      title={title}
      right={
        id ? (
          <GlyphButton
            icon="trash-outline"
            label={t('places.pickups.removeNamed', { name })}
            onPress={() => setAsking('removal')}
          />
        ) : null
      }
      footer={
        <Button
          online
          label={t('common.save')}
          busy={formState.isSubmitting || finished}
          onPress={save}
        />
      }
    >
      <TextField control={control} name="label" label={t('places.pickups.name')} />
      <PlaceField control={control} name="place" label={t('places.pickups.address')} />
      {place.value && (
        <View>
          <TownMap
            label={t('places.pickups.map')}
            pins={[{ kind: 'pickup', point: place.value }]}
            style={styles.map}
          />
          <Button
            variant="quiet"
            icon="move-outline"
            label={t('places.movePin')}
            onPress={() => setAsking('pin')}
          />
          <PlacePicker
            open={asking === 'pin'}
            onClose={stopAsking}
            title={t('places.movePin')}
            startPin={{ point: place.value, keeps: place.value }}
            onPick={(moved) => place.onChange(moved)}
          />
        </View>
      )}
      <TextField
        multiline
        control={control}
        name="note"
        label={t('places.pickups.note')}
        placeholder={t('places.pickups.noteExample')}
      />
      <SwitchRow
        title={t('places.pickups.makeDefault')}
        detail={t('places.pickups.defaultHelp')}
        value={isDefault.value ?? false}
        onChange={isDefault.onChange}
      />
      <LeaveGuard unsaved={formState.isDirty && !finished} />
      {id ? (
        <ConfirmSheet
          danger
          open={asking === 'removal'}
          onClose={stopAsking}
          title={t('places.pickups.removeTitle', { name })}
          message={t('places.pickups.removeHelp')}
          confirmLabel={t('common.remove')}
          onConfirm={() => remove({ params: { id } }).unwrap().then(finish)}
        />
      ) : null}
    </Screen>
  );
}

const styles = StyleSheet.create({
  // A drag across it scrolls the form.
  map: { pointerEvents: 'none', height: 180, borderRadius: radii.card },
});

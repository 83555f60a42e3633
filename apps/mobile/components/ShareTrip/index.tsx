import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, type ButtonProps } from '@/components/Button';
import { Loaded } from '@/components/Loaded';
import { LocationHelp } from '@/components/LocationHelp';
import { SharingSwitch } from '@/components/SharingSwitch';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { useViewers } from '@/hooks/useViewers';

/** The Share button of a trip, with the sheet that it opens. */
export function ShareTrip({
  tripId,
  ...button
}: { tripId: string } & Partial<ButtonProps>): ReactNode {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const [open, setOpen] = useState(false);
  const viewers = useViewers();

  function openFamily(): void {
    setOpen(false);
    navigate('Tabs', { screen: 'Family' }, { pop: true });
  }

  return (
    <>
      <Button
        variant="outlined"
        icon="people-outline"
        label={t('family.share.action')}
        {...button}
        onPress={() => setOpen(true)}
      />
      <Sheet
        open={open}
        onClose={() => setOpen(false)}
        title={t('family.share.title')}
        footer={<Button variant="outlined" label={t('family.share.manage')} onPress={openFamily} />}
      >
        <Loaded query={viewers} rows={1}>
          {(links) => (
            <>
              <Text tone="muted">
                {t(links.length ? 'family.share.intro' : 'family.share.nobody')}
              </Text>
              {links.map((link) => (
                <SharingSwitch key={link.id} link={link} tripId={tripId} />
              ))}
              {links.some((link) => link.sharing) && <LocationHelp purpose="sharing" />}
            </>
          )}
        </Loaded>
      </Sheet>
    </>
  );
}

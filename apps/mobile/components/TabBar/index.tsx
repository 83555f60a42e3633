import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon, type IconName } from '@/components/Icon';
import { Tappable } from '@/components/Tappable';
import { Text } from '@/components/Text';
import { colours, columnWidths, radii, TAB_BAR_HEIGHT } from '@/constants/theme';
import { haptics } from '@/device/haptics';
import { Backing } from './Backing';

interface TabBarProps<Name> {
  tabs: { name: Name; label: string; icon: IconName }[];
  current: Name;
  onChoose: (name: Name) => void;
}

export function TabBar<Name extends string>({
  tabs,
  current,
  onChoose,
}: TabBarProps<Name>): ReactNode {
  const { bottom } = useSafeAreaInsets();
  return (
    <Backing style={[styles.bar, { paddingBottom: bottom }]}>
      <View role="tablist" style={styles.tabs}>
        {tabs.map(({ name, label, icon }) => (
          <Tappable
            key={name}
            role="tab"
            aria-selected={name === current}
            onPress={() => {
              haptics.tap();
              onChoose(name);
            }}
            style={[styles.tab, name === current && styles.current]}
          >
            <Icon name={icon} />
            {/* As in the system's own tab bars, these labels keep their size. */}
            <Text size="caption" weight="semibold" maxFontSizeMultiplier={1}>
              {label}
            </Text>
          </Tappable>
        ))}
      </View>
    </Backing>
  );
}

const styles = StyleSheet.create({
  bar: {
    width: '100%',
    maxWidth: columnWidths.phone,
    alignSelf: 'center',
    borderTopWidth: 1,
    borderTopColor: colours.divider,
  },
  tabs: { height: TAB_BAR_HEIGHT, flexDirection: 'row', gap: 2, padding: 6 },
  tab: {
    flex: 1,
    alignItems: 'center',
    gap: 4,
    borderWidth: 1,
    borderColor: 'transparent',
    borderRadius: radii.tab,
  },
  current: { borderColor: colours.ink },
});

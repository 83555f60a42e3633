import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/Icon';
import { Photo } from '@/components/Photo';
import { colours, radii } from '@/constants/theme';

/** A round picture that stands beside a name. */
export function Portrait({
  photoUrl,
  size = 48,
}: {
  photoUrl: string | null;
  size?: number;
}): ReactNode {
  return (
    <View aria-hidden style={[styles.disc, { width: size, height: size }]}>
      <Icon name="person-outline" size={size / 2} />
      {photoUrl ? <Photo path={photoUrl} alt="" style={StyleSheet.absoluteFill} /> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.pill,
    backgroundColor: colours.accentTint,
  },
});

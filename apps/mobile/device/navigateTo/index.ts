import type { Point } from '@dlt/domain/geo';
import { Linking, Platform } from 'react-native';
import { appleMapsLink, geoLink } from './links';

const linkTo = Platform.select({ ios: appleMapsLink, default: geoLink });

/** Hands a place to the phone's own navigation app. It rejects when there is none. */
export async function navigateTo(place: Point): Promise<void> {
  await Linking.openURL(linkTo(place));
}

import type { PhotoKind } from '@dlt/domain/contract/providers';
import type { IconName } from '@/components/Icon';

export const PHOTO_ICONS: Record<PhotoKind, IconName> = {
  portrait: 'person-outline',
  licence: 'id-card-outline',
  certificate: 'ribbon-outline',
  insurance: 'document-text-outline',
  vehicle: 'car-outline',
};

import { isWithin, type Point } from '@dlt/domain/geo';
import { Refusal } from '../../http/refusal';
import type { Region } from '../../region/region';

export function requireWithinRegion({ bounds, name }: Region, point: Point, field: string): void {
  if (isWithin(point, bounds)) return;
  throw new Refusal(
    422,
    'outside_region',
    {
      en: `That place is outside ${name}, the area that we serve.`,
      es: `Ese lugar está fuera de ${name}, la zona que cubrimos.`,
    },
    { field },
  );
}

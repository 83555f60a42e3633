import type { RegionInfo } from '@dlt/domain/contract/places';

export type Region = RegionInfo;

export async function sampleRegion(): Promise<Region> {
  return {
    name: 'Sample Town',
    timeZone: 'Europe/London',
    currency: 'GBP',
    country: 'GB',
    centre: { lat: 52.5, lon: -1 },
    bounds: { south: 52.464, west: -1.059, north: 52.536, east: -0.941 },
    attribution: 'Generated sample data',
  };
}

import type { MapClass } from '@dlt/domain/mapLayers';
import { chunk } from 'es-toolkit';
import type { Landmark, RegionFacts } from '../content';
import type { Spot } from './plane';

export const SAMPLE_FACTS: RegionFacts = {
  name: 'Sample Town',
  timeZone: 'Europe/London',
  currency: 'GBP',
  country: 'GB',
  centre: { lat: 52.5, lon: -1 },
  bounds: { south: 52.464, west: -1.059, north: 52.536, east: -0.941 },
  attribution: 'Generated sample data',
};

const knots = (...metres: number[]): Spot[] => chunk(metres, 2) as Spot[];

export const RIVER = {
  name: 'River Wend',
  // prettier-ignore
  knots: knots(
    -6000, 1900, -4600, 1250, -3500, 1350, -2500, 750, -1950, 480, -1300, 230, -850, 0, -480, -130, -200, -330,
    200, -320, 750, -460, 1330, -950, 1450, -1750, 1750, -2450, 2100, -3300, 3000, -4200, 3500, -6000,
  ),
};

// prettier-ignore
export const RAILWAY = knots(-3300, 6000, -1750, 3000, -750, 1250, 150, 900, 1300, 750, 3000, 1150, 6000, 2300);

/** The roads out of town, anticlockwise from the east: their names inside the inner ring and beyond. */
export const RADIALS: [inner: string, outer: string][] = [
  ['High Street', 'Eastleigh Road'],
  ['Castle Street', 'Thornby Road'],
  ['Station Road', 'Great North Road'],
  ['Church Street', 'Abbey Road'],
  ['Westgate', 'Marlow Road'],
  ['Mill Street', "St Mary's Road"],
  ['Bridge Street', 'London Road'],
];

export const RINGS = [
  { radius: 75, class: 'secondary', names: ['Market Square', 'Market Square'] },
  { radius: 640, class: 'secondary', names: ['Queensway', 'Kingsway'] },
  { radius: 1650, class: 'secondary', names: ['Victoria Avenue', 'Albert Avenue'] },
  { radius: 2900, class: 'primary', names: ['Northern Ring Road', 'Southern Ring Road'] },
] as const;

export interface Area {
  name: string;
  at: Spot;
  radius: number;
}

export const TOWN_CENTRE: Area = { name: 'Old Town', at: [60, 330], radius: 1400 };

export const MARKET_GREEN: Area = { name: 'Market Square', at: [0, 0], radius: 70 };

export const DISTRICTS: Area[] = [
  TOWN_CENTRE,
  { name: 'Eastfield', at: [1900, -50], radius: 1050 },
  { name: 'Thornby', at: [1650, 1750], radius: 950 },
  { name: 'Northcote', at: [-100, 2050], radius: 1100 },
  { name: 'Abbey Fields', at: [-1750, 1500], radius: 850 },
  { name: 'Westbrook', at: [-2050, -450], radius: 1100 },
  { name: "St Mary's", at: [-650, -1450], radius: 1100 },
  { name: 'Southwell', at: [650, -2150], radius: 900 },
  { name: 'Wendside', at: [2200, -1600], radius: 750 },
  { name: 'Little Marlow', at: [-3200, -1700], radius: 560 },
  { name: 'Highcliffe', at: [-650, 3350], radius: 520 },
  { name: 'Eastleigh', at: [3450, -380], radius: 500 },
  { name: 'Fernhill', at: [-600, -3250], radius: 520 },
];

export interface Site extends Area {
  land: MapClass<'land'>;
  class: Landmark['class'];
  category: string;
}

const site =
  (land: Site['land'], kind: Site['class'], category: string) =>
  (name: string, at: Spot, radius: number): Site => ({
    name,
    at,
    radius,
    land,
    class: kind,
    category,
  });

const park = site('park', 'park', 'park');
const wood = site('wood', 'park', 'wood');
const school = site('institution', 'school', 'school');

/** Places with grounds of their own. Each is put as near to its spot as the main roads allow. */
export const SITES: Site[] = [
  site('commercial', 'station', 'station')('Sample Town Station', [-60, 860], 60),
  site('institution', 'hospital', 'hospital')('General Hospital', [-1050, -1750], 170),
  site('institution', 'test_centre', 'test centre')('Driving Test Centre', [2150, -750], 70),
  site('commercial', 'place', 'shopping centre')('Wharf Shopping Centre', [330, -150], 90),
  site('commercial', 'place', 'shopping centre')('Eastfield Retail Park', [2550, 450], 170),
  site('commercial', 'place', 'offices')('Northcote Business Park', [850, 2450], 190),
  site('institution', 'place', 'sports centre')('Westbrook Leisure Centre', [-1950, 100], 90),
  school('Sample Town College', [900, 350], 110),
  school('Northcote High School', [250, 2000], 140),
  school("St Mary's Primary School", [-380, -1050], 80),
  school('Westbrook Academy', [-2300, -500], 130),
  school('Thornby Primary School', [1850, 1600], 80),
  school('Southwell School', [450, -2250], 110),
  park('Jubilee Park', [-650, 850], 190),
  park('Castle Gardens', [330, 210], 85),
  park('Riverside Park', [400, -1050], 330),
  park('Abbey Meadows', [-1200, 1950], 210),
  park('Eastfield Common', [1750, 450], 200),
  park('Westbrook Green', [-1650, -1350], 210),
  wood('Foxley Wood', [-3350, 2700], 620),
  wood('Thornby Chase', [3350, 2500], 560),
  wood('Badger Copse', [-2350, -2900], 480),
  wood('Long Spinney', [3500, -1600], 420),
  wood('Beacon Wood', [900, 3550], 380),
];

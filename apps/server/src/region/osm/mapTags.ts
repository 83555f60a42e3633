import type { MapFeature, MapKind } from '../content';
import type { Tags } from './extract';

/** A test for tags such as "landuse=forest natural=wood,scrub shop". A bare key takes any value. */
export function anyOf(tagList: string): (tags: Tags) => boolean {
  const rules = tagList.split(/\s+/).map((rule) => {
    const [key = '', values] = rule.split('=');
    return { key, values: values?.split(',') };
  });
  return (tags) =>
    rules.some(({ key, values }) => {
      const value = tags[key];
      return value !== undefined && (values ? values.includes(value) : value !== 'no');
    });
}

function firstMatchOf(table: [MapKind, string][]): (tags: Tags) => MapKind | undefined {
  const rows = table.map(([kind, tagList]) => ({ kind, matches: anyOf(tagList) }));
  return (tags) => rows.find(({ matches }) => matches(tags))?.kind;
}

export const lineKindOf = firstMatchOf([
  [{ layer: 'streets', class: 'motorway' }, 'highway=motorway,motorway_link'],
  [{ layer: 'streets', class: 'primary' }, 'highway=trunk,trunk_link,primary,primary_link'],
  [{ layer: 'streets', class: 'secondary' }, 'highway=secondary,secondary_link'],
  [{ layer: 'streets', class: 'secondary' }, 'highway=tertiary,tertiary_link'],
  [{ layer: 'streets', class: 'minor' }, 'highway=residential,unclassified,living_street,road'],
  [{ layer: 'streets', class: 'service' }, 'highway=service,busway'],
  [{ layer: 'streets', class: 'path' }, 'highway=pedestrian,footway,cycleway,path,steps,track'],
  [{ layer: 'railways', class: 'rail' }, 'railway=rail,light_rail,narrow_gauge,tram'],
  [{ layer: 'waterways', class: 'river' }, 'waterway=river,canal'],
  [{ layer: 'waterways', class: 'stream' }, 'waterway=stream'],
]);

export const areaKindOf = firstMatchOf([
  [{ layer: 'buildings', class: 'building' }, 'building'],
  [{ layer: 'water', class: 'inland' }, 'natural=water waterway=riverbank,dock landuse=reservoir'],
  [{ layer: 'land', class: 'wood' }, 'natural=wood landuse=forest'],
  [{ layer: 'land', class: 'park' }, 'leisure=park,garden,common,golf_course,pitch,playground'],
  [{ layer: 'land', class: 'park' }, 'landuse=recreation_ground,village_green,cemetery,allotments'],
  [{ layer: 'land', class: 'sand' }, 'natural=beach,sand'],
  [{ layer: 'land', class: 'institution' }, 'amenity=school,college,university,hospital'],
  [
    { layer: 'land', class: 'commercial' },
    'landuse=commercial,retail,industrial aeroway=aerodrome',
  ],
  [{ layer: 'land', class: 'residential' }, 'landuse=residential'],
]);

const isOneWay = anyOf('oneway=yes,true,1,-1 junction=roundabout highway=motorway');

export function trafficRulesOf(tags: Tags): Pick<MapFeature, 'oneWay' | 'restricted'> {
  const access = tags.motorcar ?? tags.motor_vehicle ?? tags.access;
  return {
    ...(isOneWay(tags) && tags.oneway !== 'no' && { oneWay: true }),
    ...((access === 'no' || access === 'private' || tags.highway === 'busway') && {
      restricted: true,
    }),
  };
}

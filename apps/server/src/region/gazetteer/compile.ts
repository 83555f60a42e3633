import { groupBy, memoize, minBy, partition, sortBy, uniq, uniqBy } from 'es-toolkit';
import type { House, Landmark, MapFeature, Named, RegionContent, Street, Survey } from '../content';
import {
  boxAround,
  densified,
  kmBetween,
  middleOf,
  overlap,
  union,
  widened,
  type Box,
  type Position,
} from '../geometry';
import { nameKey } from '../search/words';
import { indexByDistance, type Nearest } from '../spatialIndex';
import { PROMINENCE } from './prominence';

const COURSE_STEP_KM = 0.03;
const SAME_STREET_GAP_KM = 0.5;
const SAME_LANDMARK_GAP_KM = 0.25;
const DISTRICT_REACH_KM = 1.5;
const FRONTAGE_KM = 0.15;

interface Group<Item> {
  box: Box;
  members: [Item, ...Item[]];
}

/** Groups the items that share a name and lie together: a town can have two Church Roads. */
function gather<Item extends Named>(
  items: Item[],
  positionsOf: (item: Item) => Position[],
  gapKm: number,
): [Item, ...Item[]][] {
  const keyOf = memoize(nameKey);
  return Object.values(groupBy(items, ({ name }) => keyOf(name))).flatMap((namesakes) => {
    const groups = new Set<Group<Item>>();
    for (const item of namesakes) {
      let joined: Group<Item> = { box: boxAround(positionsOf(item)), members: [item] };
      const reach = widened(joined.box, gapKm);
      for (const group of groups) {
        if (!overlap(group.box, reach)) continue;
        groups.delete(joined);
        group.box = union(group.box, joined.box);
        group.members.push(...joined.members);
        joined = group;
      }
      groups.add(joined);
    }
    return [...groups].map(({ members }) => members);
  });
}

const otherNames = (name: string, parts: Named[]): string[] =>
  uniq(parts.flatMap((part) => [part.name, ...part.aliases])).filter((other) => other !== name);

function compileStreets({ stretches, houses }: Survey): Street[] {
  // Houses make a street even where no road of that name is drawn, as on a terrace or a court.
  const parts: (Named & { line: Position[]; house?: House })[] = [
    ...stretches,
    ...houses.map((house) => ({ name: house.street, aliases: [], line: [house.at], house })),
  ];
  return gather(parts, ({ line }) => line, SAME_STREET_GAP_KM).map((group) => {
    const [{ name }] = group;
    const roads = group.filter(({ house }) => !house);
    const course = roads.flatMap(({ line }) => densified(line, COURSE_STEP_KM));
    const ownHouses = group.flatMap(({ house }) => house ?? []);
    const spots = course.length > 0 ? course : ownHouses.map(({ at }) => at);
    const middle = middleOf(boxAround(spots));
    return {
      name,
      aliases: otherNames(name, roads),
      at: minBy(spots, (spot) => kmBetween(spot, middle)) ?? middle,
      town: ownHouses.find(({ town }) => town)?.town,
      course,
      houses: uniqBy(ownHouses, ({ number, postcode }) => `${number}|${postcode}`),
    };
  });
}

/** A hospital's grounds, building and car park are one place, known by the most prominent. */
function compileLandmarks({ landmarks }: Survey): Landmark[] {
  const ranked = sortBy(landmarks, [(landmark) => -PROMINENCE[landmark.class]]);
  return partition(ranked, isSettlement)
    .flatMap((alike) => gather(alike, ({ at }) => [at], SAME_LANDMARK_GAP_KM))
    .map((group) => ({ ...group[0], aliases: otherNames(group[0].name, group) }));
}

function labelsOf(landmarks: Landmark[]): MapFeature[] {
  return landmarks.flatMap(({ name, at, class: kind }) =>
    kind === 'minor' ? [] : [{ layer: 'labels', class: kind, name, shape: [[at]] }],
  );
}

export const isSettlement = (landmark: Landmark): boolean =>
  landmark.class === 'town' || landmark.class === 'district';

export const indexCourses = (streets: Street[]): Nearest<{ street: Street }> =>
  indexByDistance(streets.flatMap((street) => street.course.map((at) => ({ at, street }))));

/** Merges a survey's pieces, and fills each gap in an address from what lies around it. */
export function compileSurvey(survey: Survey, regionName: string): RegionContent {
  const streets = compileStreets(survey);
  const landmarks = compileLandmarks(survey);
  const nearestStreet = indexCourses(streets);
  const nearestDistrict = indexByDistance(landmarks.filter((each) => each.class === 'district'));

  for (const street of streets) {
    street.district = nearestDistrict(street.at, DISTRICT_REACH_KM)?.name;
    street.town ??= regionName;
    for (const house of street.houses) house.town ??= street.town;
  }
  for (const landmark of landmarks) {
    if (landmark.class !== 'town') landmark.town ??= regionName;
    if (isSettlement(landmark)) {
      delete landmark.postcode;
      continue;
    }
    landmark.street ??= nearestStreet(landmark.at, FRONTAGE_KM)?.street.name;
    landmark.district = nearestDistrict(landmark.at, DISTRICT_REACH_KM)?.name;
  }
  return { map: [...survey.features, ...labelsOf(landmarks)], gazetteer: { streets, landmarks } };
}

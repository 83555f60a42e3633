import type { Survey } from '../content';
import { boxAround, closed, middleOf, positionOf, type Line, type Position } from '../geometry';
import { isRing, joinLines, polygonsOf } from './chains';
import type { Extract, Tags } from './extract';
import { areaKindOf, lineKindOf, trafficRulesOf } from './mapTags';
import { addressOf, landmarkOf, namedBy } from './placeTags';

export interface ExtractSurvey extends Survey {
  coastlines: Line[];
}

/** In some countries a relation ties houses to their street, in place of a tag on each. */
function applyStreetRelations({ relations, ways, taggedNodes }: Extract): void {
  const nodes = new Map(taggedNodes.map((node) => [node.id, node]));
  for (const { tags, members } of relations) {
    if (tags?.type !== 'associatedStreet') continue;
    for (const { type, ref } of members) {
      const member = type === 'relation' ? undefined : (type === 'way' ? ways : nodes).get(ref);
      if (member?.tags?.['addr:housenumber']) member.tags['addr:street'] ??= tags.name;
    }
  }
}

/** `language` is the one that the region's names are in. */
export function surveyExtract(extract: Extract, language: string): ExtractSurvey {
  const { positions, taggedNodes, ways, relations } = extract;
  const survey: ExtractSurvey = {
    features: [],
    stretches: [],
    houses: [],
    landmarks: [],
    coastlines: [],
  };

  // An extract may leave out the nodes and ways that lie beyond its edge.
  const lineOf = (wayId: number): Line =>
    (ways.get(wayId)?.refs ?? []).map((ref) => positions.get(ref)).filter((at) => at !== undefined);

  function addPlace(tags: Tags, at: Position): void {
    const address = addressOf(tags, at);
    const { number, street } = address;
    if (number && street) survey.houses.push({ ...address, number, street });
    const landmark = landmarkOf(tags, address, language);
    if (landmark) survey.landmarks.push(landmark);
  }

  function addArea(tags: Tags, polygons: Line[][]): void {
    const kind = areaKindOf(tags);
    if (kind) for (const shape of polygons) survey.features.push({ ...kind, shape });
    if (polygons.length > 0) addPlace(tags, middleOf(boxAround(polygons.flat(2) as Line)));
  }

  function addLine(tags: Tags, line: Line): void {
    if (tags.natural === 'coastline') survey.coastlines.push(line);
    const kind = lineKindOf(tags);
    if (!kind) return;

    const named = namedBy(tags);
    if (kind.layer === 'streets') {
      const shape = [tags.oneway === '-1' ? line.toReversed() : line];
      survey.features.push({
        ...kind,
        name: named?.name ?? tags.ref,
        shape,
        ...trafficRulesOf(tags),
      });
      if (named) survey.stretches.push({ ...named, line });
    } else if ((tags.tunnel ?? 'no') === 'no') {
      survey.features.push({ ...kind, name: named?.name, shape: [line] });
    }
  }

  applyStreetRelations(extract);
  for (const node of taggedNodes) addPlace(node.tags ?? {}, positionOf(node));

  for (const { id, tags } of ways.values()) {
    const line = lineOf(id);
    if (!tags || line.length < 2) continue;
    addLine(tags, line);
    if (isRing(line)) addArea(tags, [[line]]);
  }

  for (const { tags, members } of relations) {
    if (tags?.type !== 'multipolygon') continue;
    const ringsOf = (...roles: string[]): Line[] => {
      const lines = members
        .filter(({ type, role }) => type === 'way' && roles.includes(role))
        .map(({ ref }) => lineOf(ref));
      return joinLines(lines, { mayTurn: true })
        .map((chain) => (isRing(chain) ? chain : closed(chain)))
        .filter(isRing);
    };
    addArea(tags, polygonsOf(ringsOf('outer', ''), ringsOf('inner')));
  }
  return survey;
}

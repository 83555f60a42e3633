import type { Dice } from './dice';

const STEMS = `Acacia Alder Alma Amber Anchor Appleton Archer Ash Aspen Avon Badger Baker Balmoral
  Barley Beacon Beech Bell Belmont Birch Bishop Blackthorn Blenheim Bluebell Bracken Bramble Brook
  Brunel Buckland Byron Cambridge Canal Carlton Cavendish Cedar Chapel Chaucer Cherry Chestnut
  Chiltern Clarence Clifton Clover Cooper Cornfield Coronation Cotswold Cowslip Cromwell Curlew
  Darwin Derwent Dickens Dove Drake Durham Elgar Elm Exeter Fairfield Falcon Faraday Farrier Fern
  Finch Fletcher Forge Foxglove Garden Gladstone Glebe Gorse Granary Grange Granville Hampton Hardy
  Harvest Hawthorn Hazel Heather Heron Highfield Holly Honeysuckle Ivy Jasmine Juniper Keats Kendal
  Kestrel Kingfisher Kipling Laburnum Lancaster Larch Lark Laurel Lavender Lilac Lime Lincoln Linden
  Magnolia Malvern Manor Maple Mason Mayfield Meadow Mendip Milton Mulberry Nelson Newton
  Nightingale Oak Orchard Osprey Oxford Paddock Park Pembroke Pennine Pine Poplar Poppy Primrose
  Priory Quarry Raleigh Raven Rectory Redwood Regent Richmond Robin Rose Rowan Ruskin Saffron Saxon
  Severn Shelley Sherwood Skylark Sorrel Spring Stanley Swallow Sycamore Tanner Tennyson Thistle
  Trent Trinity Tudor Turner Vicarage Vine Walnut Warwick Weaver Wellington Wheatfield Willow
  Windmill Windsor Woodland Wren Yew York Brontë`.split(/\s+/);

const ENDINGS = {
  central: ['Street', 'Street', 'Lane', 'Row', 'Terrace'],
  through: ['Road', 'Road', 'Avenue', 'Drive', 'Way', 'Lane', 'Rise', 'Hill', 'Walk'],
  crescent: ['Crescent', 'Crescent', 'Gardens'],
  close: ['Close', 'Close', 'Court', 'Grove', 'Place', 'Mews', 'View', 'Croft'],
};

export type StreetForm = keyof typeof ENDINGS;

/** Gives out names that suit a street's form, each of them once. */
export function streetNamer(dice: Dice): (form: StreetForm) => string {
  const used = new Set<string>();
  return function nameFor(form): string {
    const name = `${dice.pick(STEMS)} ${dice.pick(ENDINGS[form])}`;
    // A form can run out of names, and there are most to spare for through roads.
    if (used.has(name)) return nameFor(dice.chance(0.9) ? form : 'through');
    used.add(name);
    return name;
  };
}

export type Shop = [name: string, category: string];

export const CENTRAL_SHOPS: Shop[] = [
  ['Town Hall', 'town hall'],
  ['Market Hall', 'market'],
  ['Central Library', 'library'],
  ['Café Olé', 'cafe'],
  ['The Red Lion', 'pub'],
  ['Regal Cinema', 'cinema'],
  ['Bus Station', 'bus station'],
  ['The George Hotel', 'hotel'],
  ['Corn Exchange Theatre', 'theatre'],
  ["St Peter's Church", 'church'],
  ['Town Museum', 'museum'],
  ['Trattoria Lucia', 'restaurant'],
  ['Page & Quill Books', 'books'],
  ['Police Station', 'police'],
];

export const localShopsOf = (district: string): Shop[] => [
  [`${district} Stores`, 'supermarket'],
  [`${district} Pharmacy`, 'chemist'],
  [`${district} Post Office`, 'post office'],
  [`The ${district} Arms`, 'pub'],
  [`${district} Surgery`, 'doctors'],
];

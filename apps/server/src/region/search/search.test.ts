import { place } from '@dlt/domain/contract/values';
import { straightKm } from '@dlt/domain/geo';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { Drawing, imported, spot, square } from '../../../test/extract';

function testford() {
  const town = new Drawing();
  town.street('Corporation Road', [0, 0], { 'name:cy': 'Ffordd y Gorfforaeth' });
  town.house('2', 'Corporation Road', [20, 15], 'TF1 2AB');
  town.house('24', 'Corporation Road', [100, 15], 'TF1 2AB');
  town.house('24A', 'Corporation Road', [120, 15], 'TF1 2AB');
  town.house('43-47', 'Corporation Road', [380, -15], 'TF1 3CD');
  town.street('Corporation Street', [0, 200]);
  town.house('24', 'Corporation Street', [100, 215], 'TF2 9ZZ');
  town.street("Saint David's Crescent", [0, 400]);
  town.house('7', 'St. Davids Crescent', [50, 415]);
  town.street('Allt-yr-yn View', [0, 600]);
  town.street('Mill Lane', [-2000, 0]);
  town.street('Mill Lane', [2000, 0]);
  town.street('Hill Lane', [2000, 200]);
  town.node([-1900, 50], { place: 'suburb', name: 'Westby' });
  town.node([2100, 50], { place: 'suburb', name: 'Eastby' });
  town.node([200, 220], { amenity: 'cafe', name: 'Café Señor & Co' });
  town.node([300, 220], { railway: 'station', name: 'Testford' });
  town.node([300, 10], { highway: 'bus_stop', amenity: 'shelter', name: 'Corporation Road' });
  town.node([330, 700], { amenity: 'parking', name: 'Royal Infirmary' });
  town.way(square(200, 700, 50), {
    amenity: 'hospital',
    name: 'Royal Infirmary',
    'name:uk': 'Королівська лікарня',
  });
  return town;
}

const finder = async (overrides) => (await imported(testford(), overrides)).places();

test.for([
  ['24 Corporation Road', '24 Corporation Road'],
  ['corporation st 24', '24 Corporation Street'],
  ['24a corp', '24A Corporation Road'],
  ['24 a corporation rd', '24A Corporation Road'],
  ['45 corporation rd', '43-47 Corporation Road'],
  ['Flat 2, 24 Corporation Road', '24 Corporation Road'],
  ['No. 24, Corporation Rd., Testford, Wessex, UK', '24 Corporation Road'],
  ['24 corportion road', '24 Corporation Road'],
  ['24 corporation raod', '24 Corporation Road'],
  ['24corporation road', '24 Corporation Road'],
  ['24 corporation tf2 9zz', '24 Corporation Street'],
  ['24 TF12AB', '24 Corporation Road'],
  ['tf13cd', 'TF1 3CD'],
  ['TF1 3', 'TF1 3CD'],
  ['7 saint davids cres', '7 St. Davids Crescent'],
  ['st david’s', "Saint David's Crescent"],
  ['alltyryn', 'Allt-yr-yn View'],
  ['milllane', 'Mill Lane'],
  ['12 mill lane', 'Mill Lane'],
  ['2 ffordd y gorfforaeth', '2 Corporation Road'],
  ['cafe senor and co', 'Café Señor & Co'],
  ['королівська', 'Royal Infirmary'],
  ['royal infrim', 'Royal Infirmary'],
  ['hospital', 'Royal Infirmary'],
  ['train station', 'Testford Station'],
])('"%s" finds %s first', async ([query, label]) => {
  expect((await finder()).search(query)[0]?.label).toBe(label);
});

test('an address is written as its country writes it', async () => {
  const addressIn = async (country) =>
    (await finder({ country })).search('2 corporation')[0].address;
  expect(await addressIn('GB')).toBe('2 Corporation Road, Testford TF1 2AB');
  expect(await addressIn('ES')).toBe('Corporation Road 2, TF1 2AB Testford');
});

test('an unknown number gives the street, at the closest number that is known', async () => {
  const [first] = (await finder()).search('51 corporation road');
  expect(first.label).toBe('Corporation Road');
  expect(straightKm(first, spot(380, -15))).toBeLessThan(0.005);
});

test('the nearer namesake comes first, but nearness does not beat spelling', async () => {
  const { search } = await finder();
  const from = (east) =>
    search('mill lane', spot(east, 200)).map(({ address }) => address.replace(', Testford', ''));
  expect(from(2200)).toEqual(['Mill Lane, Eastby', 'Mill Lane, Westby', 'Hill Lane, Eastby']);
  expect(from(-2000)[0]).toBe('Mill Lane, Westby');
});

test('a place is listed once, without its car park or bus stop', async () => {
  const { search } = await finder();
  expect(search('corporation road')).toHaveLength(1);
  expect(search('royal infirmary')).toMatchObject([{ lon: expect.closeTo(spot(200, 700).lon, 5) }]);
});

test.for(['', ' , ', 'qwzx', 'qwzx road', 'tf9 9xx', 'constructor'])(
  '"%s" finds nothing',
  async (query) => {
    expect((await finder()).search(query)).toEqual([]);
  },
);

test('whatever is typed, the answer is a short list of places that can be booked', async () => {
  const town = testford();
  town.node([0, 20], { shop: 'books', name: `Mill ${'long '.repeat(50)}\u0000` });
  const { search } = (await imported(town)).places();
  const word = fc.oneof(
    fc.string({ unit: 'binary' }),
    fc.constantFrom('24', 'mill', 'st', 'tf1', 'a', 'corp'),
  );
  fc.assert(
    fc.property(fc.array(word, { maxLength: 4 }), (words) => {
      expect(
        place
          .array()
          .max(10)
          .safeParse(search(words.join(' '))).error,
      ).toBeUndefined();
    }),
    { examples: [[['mill long']]] },
  );
});

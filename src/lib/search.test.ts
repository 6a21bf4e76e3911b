import { keyOf, search, searchKey } from './search';

const names = ['Kodak Tri-X 400 D-76', 'Fomapan 100', 'Żółty wywoływacz', 'ネオパン 100'];
const items = names.map((name) => ({ name, key: searchKey(name) }));

test.each([
  ['trix', [names[0]]],
  [' TRI X ', [names[0]]],
  ['d76 kodak', [names[0]]],
  ['zolty wywolywacz', [names[2]]],
  ['ﾈｵﾊﾟﾝ', [names[3]]],
  ['１００', [names[1], names[3]]],
  ['portra', []],
  ['', names],
])('%j finds %j', (query, found) => {
  expect(search(items, query).map(({ name }) => name)).toEqual(found);
});

test('words may come from different texts, but none spans two', () => {
  const entry = [{ key: keyOf('Tri-X 400', null, 0, 'D-76') }];
  expect(search(entry, 'd76 400')).toEqual(entry);
  expect(search(entry, '400d')).toEqual([]);
});

test('keys sort text by text, an empty one first', () => {
  const keys = [keyOf('HP5', '', 'EI400'), keyOf('HP5', 'DD-X'), keyOf('HP5 Plus', '')];
  expect([...keys].sort()).toEqual(keys);
});

import { readFileSync } from 'node:fs';
import { loadFamilyTable } from '@/db/families/loadFamilyTable';
import { kindOfName } from '@/rules/families/kindOfName';
import { phraseKeys } from '@/rules/families/nameWords';
import dishes from '../../assets/food/dishes.json';
import file from '../../assets/food/families.json';

const kindOf = async name => kindOfName(await loadFamilyTable(), name);

test.each([
  ['豚骨ラーメン', 'ramen', 'japanese'],
  ['Spicy miso ramen', 'ramen', 'japanese'],
  ['Rigatoni alla carbonara', 'carbonara', 'italian'],
  ['Pizza carbonara', 'pizza', 'italian'],
  ['Burger and chips', 'burger', 'american'],
  ['Copa de vino tinto', 'red wine', null],
  ['Korean fried chicken', 'fried chicken', 'korean'],
  ['French fries', 'chips', null],
  ['Caldo verde', 'soup', 'portuguese'],
  ['Tuna steak', 'tuna', null],
  ['A big bowl of pho', 'pho', 'vietnamese'],
  ['Cream of mushroom soup', 'soup', null],
  ['Linsensuppe', 'soup', null],
  ['🍕 pizza!!', 'pizza', 'italian'],
  ['Georgian walnut things', null, 'georgian'],
])('%s is %s, %s', async (name, family, cuisine) => {
  expect(await kindOf(name)).toEqual({ family, cuisine });
});

test.each([
  'Pasta de dientes',
  'steak tomato salad',
  'Pizza and salad',
  'Chicken and rice',
  'Pizza oven',
  'Wine gums',
  'Coffee walnut loaf',
  'constructor',
  '🍜',
  '',
])('%j gets no family', async name => {
  expect((await kindOf(name)).family).toBeNull();
});

test('ramen is noodles, salmon is seafood and Sichuan is Chinese', async () => {
  const { classes } = await loadFamilyTable();
  expect(classes.family.get('ramen').within).toEqual(['noodles']);
  expect(classes.family.get('salmon').within).toEqual(['fish', 'seafood']);
  expect(classes.cuisine.get('sichuan').within).toEqual(['chinese']);
});

test('the table names only groups and cuisines that it has, and no name means two things', () => {
  const names = rows => rows.map(row => row.name);
  const owners = new Map();
  for (const rows of [file.families, file.cuisines]) {
    for (const row of rows) {
      const { regional = [], within = [], localNames = [], kinds = [] } = row;
      const cuisines = [row, ...regional].flatMap(one => one.cuisine ?? []);
      expect(names(rows)).toEqual(expect.arrayContaining(within));
      expect(names(file.cuisines)).toEqual(expect.arrayContaining(cuisines));
      const all = [
        row.name,
        ...localNames,
        ...kinds,
        ...regional.flatMap(one => one.kinds),
      ];
      for (const key of phraseKeys(all)) {
        expect([key, owners.get(key) ?? row.name]).toEqual([key, row.name]);
        owners.set(key, row.name);
      }
    }
  }
});

test('nine in ten of the dishes that Identify can name have a family', async () => {
  const kinds = await Promise.all(dishes.map(dish => kindOf(dish.name)));
  expect(
    kinds.filter(kind => kind.family).length / kinds.length,
  ).toBeGreaterThan(0.9);
});

test.each(['tuning', 'held-out'])(
  'of the %s names, at least 80%% get the right family and at most 3%% a wrong one',
  async half => {
    const rows = readFileSync(`${__dirname}/fixtures/${half}.tsv`, 'utf8')
      .trim()
      .split('\n')
      .slice(1)
      .map(line => line.split('\t'));
    const score = { right: 0, wrong: 0, none: 0 };
    for (const [name, , label] of rows) {
      const family = (await kindOf(name)).family ?? '-';
      score[family === label ? 'right' : family === '-' ? 'none' : 'wrong']++;
    }
    process.stdout.write(`${half} dish names: ${JSON.stringify(score)}\n`);
    expect(rows).toHaveLength(150);
    expect(score.right / rows.length).toBeGreaterThanOrEqual(0.8);
    expect(score.wrong / rows.length).toBeLessThanOrEqual(0.03);
  },
);

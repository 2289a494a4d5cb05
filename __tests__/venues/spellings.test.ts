import { placesWithWords } from '@/db/places/placeMatches';
import { venueChoice } from '@/rules/places/placeIdentity';
import { dishes } from '../search/support';
import { logDish, openTestCore } from '../support/core';
import { builtPackOf, namesOf, northOf } from './support';

const TOKYO = { lat: 35.6595, lng: 139.7005 };
const SEOUL = { lat: 37.5636, lng: 126.985 };
const TAIPEI = { lat: 25.046, lng: 121.517 };
const MOSCOW = { lat: 55.757, lng: 37.615 };
const KYIV = { lat: 50.45, lng: 30.523 };
const ATHENS = { lat: 37.976, lng: 23.726 };
const BERLIN = { lat: 52.51, lng: 13.38 };
const BANGKOK = { lat: 13.75, lng: 100.5 };

/** A city, a local name, the Latin name that is shown, and what finds it. */
const CASES = [
  [
    TOKYO,
    '一蘭',
    'Ichiran',
    ['ichiran', 'Ichi Ran', 'itiran', 'ichiran ramen'],
  ],
  [
    TOKYO,
    '一風堂 恵比寿店',
    'Ippudo',
    ['ippudo', 'Ippūdō', 'ippuudou', 'ippudoh ebisu'],
  ],
  [TOKYO, '新橋食堂', undefined, ['shimbashi shokudo', 'shinbashi']],
  [
    SEOUL,
    '명동교자',
    'Myeongdonggyoja',
    ['myeongdong kyoja', 'myungdong gyoja', 'kyoja'],
  ],
  [SEOUL, '종로빈대떡', 'Jongnobindaetteok', ['chongno', 'jongno bindaeduk']],
  [TAIPEI, '鼎泰豐', undefined, ['ding tai feng', 'Din Tai Fung']],
  [
    TAIPEI,
    '重慶小館',
    undefined,
    ['chongqing xiaoguan', 'Chongqing Noodle House'],
  ],
  [MOSCOW, 'Теремок', 'Teremok', ['teremok', 'terem']],
  [MOSCOW, 'ПЕЛЬМЕНИ И ЩИ', 'PELMENI I SHCHI', ['pelmeny']],
  [KYIV, 'Гарна Хатинка', 'Harna Khatynka', ['garna hatinka']],
  [ATHENS, 'Σουβλάκι Μπαρ', 'Souvlaki Bar', ['souvlaki bar', 'suvlaki']],
];

let pack;
beforeAll(async () => {
  pack = await builtPackOf([
    ...CASES.map(([city, name]) => ({ name, ...city })),
    { name: 'ทิพย์สมัย', ...BANGKOK },
    { name: 'Genazvale', ...northOf(BERLIN, 900), cuisine: 'georgian' },
    { name: 'Da Mario', ...BERLIN, cuisine: 'Italian; ice_cream;italian' },
  ]);
});

test.each(CASES)(
  'in %j, %s shows as %s and is found by %j',
  async (city, name, latinName, texts) => {
    for (const text of [name, ...texts]) {
      const found = await pack.placeSearch.text(text, city);
      expect([text, found.map(venue => [venue.name, venue.latinName])]).toEqual(
        [text, [[name, latinName]]],
      );
    }
  },
);

test('a script that cannot be read out gets no made-up spelling', async () => {
  const [venue] = await pack.placeSearch.nearby(BANGKOK.lat, BANGKOK.lng);
  expect([venue.name, venue.latinName, venue.spellings]).toEqual([
    'ทิพย์สมัย',
    undefined,
    undefined,
  ]);
});

test.each([
  ['georgian', ['Genazvale']],
  ['georgian restaurant', ['Genazvale']],
  ['mario italian', ['Da Mario']],
  ['ice cream', ['Da Mario']],
  ['org', []],
])('"%s" searches cuisines and finds %j', async (text, names) => {
  expect(namesOf(await pack.placeSearch.text(text, BERLIN))).toEqual(names);
});

test.each([
  ['myeongdong kyoja', SEOUL, ['명동', 'myeongdong', 'kyoja', 'gyoja']],
  ['新橋', TOKYO, ['食堂', 'shinbashi', 'shinbashishokudo']],
  ['mario', BERLIN, ['italian', 'cream']],
])(
  'the place saved from "%s" is found in the journal by either name and its cuisine',
  async (text, city, words) => {
    const core = await openTestCore(pack);
    const [venue] = await pack.placeSearch.text(text, city);
    await logDish(core, { place: venueChoice(venue) });
    for (const word of words) {
      expect(await dishes(core, word)).toEqual(['Bifana']);
      expect(
        await placesWithWords(core.journal, null, [word], 5),
      ).toMatchObject([venue]);
    }
  },
);

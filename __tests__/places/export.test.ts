import Papa from 'papaparse';
import { privateAmong } from '@/db/lists';
import { pinChoice } from '@/rules/places/placeIdentity';
import { exportList } from '@/services/lists/exportList';
import { changePlace } from '@/services/places/editPlace';
import { idsInList } from '@/services/places/placeList';
import { logDish } from '../support/core';
import { addTip, idOf, listing, north, openWorld, venue } from './support';

async function journalWithSecrets() {
  const sent = [];
  const core = await openWorld([], {
    documents: {
      shareText: async (_, text) => sent.push({ text }),
      share: async (uri, type) =>
        sent.push({ uri, type, text: await core.device.files.readText(uri) }),
    },
  });
  const secrets = { notes: 'Private thought', companions: ['Marguerite'] };
  const entries = [];
  for (const [place, dishName, rating] of [
    [venue('=Cais'), 'Rigatoni', 5],
    [venue('=Cais'), 'Caesar salad', 1],
    [venue('Our flat', north(500)), 'Toast', 5],
    [pinChoice(north(900), 'Granny’s'), 'Stew', 2],
  ]) {
    entries.push(
      (
        await logDish(core, {
          place,
          dishName,
          rating,
          tagNames: ['cosy'],
          ...secrets,
        })
      ).id,
    );
  }
  await changePlace(core, idOf('Our flat'), { isHome: true });
  await changePlace(core, idOf('=Cais'), { notes: secrets.notes });
  const tip = await addTip(core, 'Septime', {
    town: 'Paris',
    link: 'https://septime.example',
    notes: secrets.notes,
  });
  const ids = {
    entries,
    places: [...(await idsInList(core.journal, listing())), tip],
  };
  const list = of => ({ title: 'Lisbon / best', of, ids: ids[of] });
  async function send(of, format, withNotes = false) {
    await exportList(core, list(of), { format, withNotes });
    return sent.pop();
  }
  return { core, list, send };
}

test('places as text give a name, stars, what to order and a map link', async () => {
  const { send } = await journalWithSecrets();
  expect((await send('places', 'text')).text).toBe(`Lisbon / best

=Cais, Lisbon · ★ 3.0
Order: Rigatoni
https://maps.google.com/?q=38.710700,-9.139500

Granny’s, Lisbon · ★ 2.0
https://maps.google.com/?q=38.718794,-9.139500

Septime, Paris · Not tried yet
https://septime.example
`);
});

test.each(
  ['places', 'entries'].flatMap(of =>
    ['text', 'map', 'spreadsheet'].map(format => [of, format]),
  ),
)(
  '%s as %s never include home or company, and notes only when asked',
  async (of, format) => {
    const { send } = await journalWithSecrets();
    const { text } = await send(of, format, true);
    expect(text).toContain('Private thought');
    expect(text).not.toMatch(/Our flat|Toast|Marguerite/);
    expect((await send(of, format)).text).not.toContain('Private thought');
  },
);

test.each(['places', 'entries'])(
  'among %s, home and dropped pins are told apart from venues',
  async of => {
    const { core, list } = await journalWithSecrets();
    const { home, dropped } = await privateAmong(core.journal, list(of));
    const at = index => new Set([list(of).ids[index]]);
    expect([home, dropped]).toEqual(
      of === 'places' ? [at(0), at(2)] : [at(2), at(3)],
    );
  },
);

test('the files have safe names, keep text as text, and give a tip no position', async () => {
  const { send } = await journalWithSecrets();
  const [sheet, map] = [
    await send('places', 'spreadsheet'),
    await send('places', 'map'),
  ];
  expect(sheet.uri).toMatch(/\/lisbon-best\.csv$/);
  expect(Papa.parse(sheet.text, { header: true }).data).toMatchObject([
    { Place: "'=Cais", Rating: '3', 'What to order': 'Rigatoni', Tags: 'cosy' },
    { Place: 'Granny’s' },
    { Place: 'Septime', City: 'Paris', Latitude: '' },
  ]);
  expect(
    JSON.parse(map.text).features.map(({ geometry }) => geometry?.type),
  ).toEqual(['Point', 'Point', undefined]);
});

test.each(['text', 'map', 'spreadsheet'])(
  'a place’s Latin name goes into its %s',
  async format => {
    const { core, send } = await journalWithSecrets();
    await changePlace(core, idOf('=Cais'), {
      name: '一蘭',
      latinName: 'Ichiran',
    });
    expect((await send('places', format)).text).toContain('Ichiran');
  },
);

import { guessFromStudy } from '@/services/food/guessDish';
import { judgeRemembering } from '../../scripts/food/remembering';
import { judgeSorting } from '../../scripts/food/sorting';
import { picked } from '../roll/support';
import { openCoreWithModel, pictureOf } from '../support/model';

test('the evaluations judge only the photos that were not logged, and leave every file in place', async () => {
  const { core } = await openCoreWithModel();
  const photos = [
    { label: '_nonfood', file: await picked(core, pictureOf('beach')) },
  ];
  for (const sight of ['pizza', 'sushi', 'curry', 'cake']) {
    for (const width of [32, 33]) {
      photos.push({
        label: `my_${sight}`,
        file: await picked(core, { ...pictureOf(sight), width }),
      });
    }
  }
  const judge = some =>
    Promise.all(
      some.map(async photo => ({
        ...photo,
        ...(await guessFromStudy(
          core.journal,
          await core.device.foodIdentifier.study(photo.file),
          null,
        )),
      })),
    );
  const counts = shares =>
    shares.map(({ count, of }) => `${count}/${of}`).join(' ');

  const { answers, shares } = await judgeRemembering(core, photos, 1, judge);
  expect(answers).toMatchObject(photos.filter((_, at) => at % 2 === 0));
  expect(counts(shares)).toBe('4/4 4/4 4/4 0/1 4/4 0/4');
  expect(counts(await judgeSorting(core, photos))).toBe('8/8 1/1 2/2 8/8');
  for (const { file } of photos) {
    expect(await core.device.files.stat(file)).not.toBeNull();
  }
}, 60_000);

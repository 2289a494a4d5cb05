import { makeTestPhoto } from '../../dev/node/testPhoto';

/** A generated photo, in the shape that `app.pick` takes. */
export const photoFile = async (photo = {}) => ({
  name: 'photo.jpg',
  mimeType: 'image/jpeg',
  buffer: await makeTestPhoto(photo),
});

/** The real widths of the pictures on screen, in order. */
export const shownWidths = page =>
  page
    .locator('img:visible')
    .evaluateAll(images => images.map(image => image.naturalWidth));

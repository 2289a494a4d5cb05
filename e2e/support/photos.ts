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

/** Lets the page decode so many pictures, then holds the rest until the function that it gives is called. */
export async function holdPictures(page, after = 0) {
  const gate = await page.evaluateHandle(free => {
    const decode = globalThis.createImageBitmap;
    const held = Promise.withResolvers();
    globalThis.createImageBitmap = async picture => {
      await (free-- > 0 || held.promise);
      return decode(picture);
    };
    return held;
  }, after);
  return () => gate.evaluate(held => held.resolve());
}

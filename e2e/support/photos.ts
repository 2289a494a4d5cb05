import { makeTestPhoto } from '../../dev/node/testPhoto';

/** A generated photo, in the shape that `app.pick` takes. */
export const photoFile = async (photo = {}) => ({
  name: 'photo.jpg',
  mimeType: 'image/jpeg',
  buffer: await makeTestPhoto(photo),
});

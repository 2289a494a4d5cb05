import type { Documents } from '@/types/files';
import type { PhotoInput, PhotoSource, PickOutcome } from '@/types/photos';
import { readSettings } from '../settings';
import { readFile, writeToCache } from './files';

type InputOptions = { accept?: string; capture?: string; multiple?: boolean };

function chooseFiles(options: InputOptions): Promise<File[]> {
  return new Promise(resolve => {
    const input = Object.assign(document.createElement('input'), options);
    input.type = 'file';
    input.hidden = true;
    input.onchange = input.oncancel = () => {
      input.remove();
      resolve([...(input.files ?? [])]);
    };
    document.body.append(input);
    input.click();
  });
}

const isDenied = (source: PhotoSource) =>
  !readSettings()[source === 'camera' ? 'cameraAllowed' : 'photosAllowed'];

async function choosePhotos(
  source: PhotoSource,
  options: InputOptions,
): Promise<PickOutcome> {
  if (isDenied(source)) {
    return { status: 'denied' };
  }
  const uris = [];
  for (const file of await chooseFiles({ accept: 'image/*', ...options })) {
    uris.push(await writeToCache(file, 'picked/'));
  }
  return uris.length ? { status: 'picked', uris } : { status: 'cancelled' };
}

export const browserPhotoInput: PhotoInput = {
  isDenied: async source => isDenied(source),
  takePhoto: () => choosePhotos('camera', { capture: 'environment' }),
  pickPhotos: () => choosePhotos('library', { multiple: true }),
};

function download(file: File) {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(file);
  link.download = file.name;
  link.click();
}

export const browserDocuments: Documents = {
  async pick() {
    const [file] = await chooseFiles({});
    return file
      ? { uri: await writeToCache(file), name: file.name, size: file.size }
      : null;
  },
  share: async uri => download(await readFile(uri)),
  shareText: async (title, text) => download(new File([text], `${title}.txt`)),
};

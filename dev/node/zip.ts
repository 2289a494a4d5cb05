import { writeFile } from 'node:fs/promises';
import type { FileSystem } from '@/types/files';
import type { ZipTools } from '@/types/zip';
import { createStreamingZip } from '../zip/streamingZip';

export const createNodeZip = (files: FileSystem): ZipTools =>
  createStreamingZip(files, async (path, chunks) => {
    // An empty write makes the folder.
    await files.writeText(path, '');
    await writeFile(path, chunks);
  });

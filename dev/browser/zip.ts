import { createStreamingZip } from '../zip/streamingZip';
import { browserFiles, openForWriting } from './files';

export const browserZip = createStreamingZip(
  browserFiles,
  async (uri, chunks) => {
    const stream = await openForWriting(uri);
    try {
      for await (const chunk of chunks) {
        await stream.write(chunk as Uint8Array<ArrayBuffer>);
      }
      await stream.close();
    } catch (error) {
      // An open stream locks its file, which then cannot be removed.
      await stream.abort();
      throw error;
    }
  },
);

import { MINUTE } from '@/constants/time';
import { createDriveFiles } from '@/services/sync/drive/driveFiles';
import { createGoogleAccount } from '@/services/sync/drive/googleAccount';
import { driveError } from '../../dev/cloud/driveErrors';
import { createDriveStandIn } from '../../dev/cloud/driveStandIn';
import { STAND_IN_PATH } from '../../dev/cloud/standIn';
import { createNodeDevice } from '../../dev/node/device';

/** The client calls the stand-in directly, so no socket is opened. */
function connect(standIn = createDriveStandIn(), account = 'owner') {
  const { files } = createNodeDevice();
  const answer = (url, init) =>
    standIn(new Request(url, { ...init, signal: null }));
  const drive = {
    baseUrl: `http://localhost${STAND_IN_PATH}`,
    fetch: jest.fn(answer),
    token: jest.fn(async () => account),
    dropToken: jest.fn(),
    pause: jest.fn(async () => {}),
  };
  return { ...createDriveFiles(drive, files), drive, files, answer, standIn };
}

describe('the Drive client', () => {
  test('writes, lists, reads and deletes text of any script, in one request each', async () => {
    const { batches, drive } = connect();
    const text = '{"dish":"豚骨ラーメン 🍜 --spoonmark-batch-boundary"}';
    const file = await batches.write('a.json', text);

    expect(file.size).toBe(Buffer.byteLength(text));
    expect(await batches.list()).toEqual([file]);
    expect(await batches.read(file.id)).toBe(text);
    await batches.remove(file.id);
    expect(drive.fetch).toHaveBeenCalledTimes(4);

    expect(await batches.read(file.id)).toBeNull();
    await expect(batches.remove(file.id)).resolves.toBeUndefined();
  });

  test('keeps photos apart from batches and accounts apart, and shows duplicate names', async () => {
    const { batches, photos, files, standIn } = connect();
    const [from, to] = ['from', 'to'].map(
      name => `${files.cacheFolder}/${name}`,
    );
    const bytes = Uint8Array.from({ length: 256 }, (_, byte) => byte);
    await files.writeBytes(from, bytes);
    for (const name of ['p-1.jpg', 'p-1.jpg', 'p-2.jpg']) {
      await photos.write(name, from);
    }

    const named = await photos.list(['p-1.jpg', 'p-3.jpg']);
    expect(named.map(file => file.name)).toEqual(['p-1.jpg', 'p-1.jpg']);
    expect(await photos.read(named[0].id, to)).toBe(true);
    expect(await files.readBytes(to)).toEqual(bytes);
    expect(await photos.read('gone', to)).toBe(false);
    expect(await batches.list()).toEqual([]);
    expect(await connect(standIn, 'other').photos.list()).toEqual([]);
  });

  test('follows short and empty pages, and fails the listing when a page fails', async () => {
    const { batches, drive, answer } = connect();
    for (let count = 0; count < 950; count++) {
      await batches.write(`${count}.json`, '{}');
    }
    drive.fetch.mockResolvedValueOnce(
      Response.json({ files: [], nextPageToken: '!' }),
    );
    expect(await batches.list()).toHaveLength(950);

    for (const reason of ['backendError', 'notFound']) {
      drive.fetch
        .mockImplementationOnce(answer)
        .mockImplementation(async () => driveError(reason));
      await expect(batches.list()).rejects.toMatchObject({
        problem: 'unavailable',
      });
    }
  });

  test('drops a refused token and tries once more', async () => {
    const { batches, drive } = connect();
    drive.token.mockResolvedValueOnce('expired');
    drive.fetch.mockResolvedValueOnce(driveError('authError'));

    expect(await batches.list()).toEqual([]);
    expect(drive.dropToken.mock.calls).toEqual([['expired']]);
    expect(drive.fetch.mock.lastCall[1].headers.Authorization).toBe(
      'Bearer owner',
    );
  });

  test.each([
    ['authError', 'signedOut', 2],
    ['insufficientPermissions', 'signedOut', 1],
    ['storageQuotaExceeded', 'cloudFull', 1],
    ['userRateLimitExceeded', 'unavailable', 5],
    ['rateLimitExceeded', 'unavailable', 5],
    ['backendError', 'unavailable', 5],
    ['badRequest', 'unavailable', 1],
  ])('takes %s as %s', async (reason, problem, requests) => {
    const { batches, drive } = connect();
    drive.fetch.mockImplementation(async () => driveError(reason));

    await expect(batches.write('a.json', '{}')).rejects.toMatchObject({
      problem,
    });
    expect(drive.fetch).toHaveBeenCalledTimes(requests);
  });

  test('deletes an upload that arrived short, and sends it again', async () => {
    const { photos, files, drive, answer } = connect();
    const from = `${files.cacheFolder}/photo`;
    await files.writeBytes(from, new Uint8Array(100));
    drive.fetch
      .mockImplementationOnce(answer)
      .mockImplementationOnce((url, init) =>
        answer(url, { ...init, body: init.body.slice(0, 60) }),
      );

    await photos.write('p-1.jpg', from);
    expect(await photos.list()).toMatchObject([{ size: 100 }]);
  });

  test('never gives a download that was cut short, whether or not it has listed the file', async () => {
    const { batches, photos, files, drive, answer } = connect();
    const [from, to] = ['from', 'to'].map(
      name => `${files.cacheFolder}/${name}`,
    );
    await files.writeBytes(from, new Uint8Array(100));
    const photo = await photos.write('p-1.jpg', from);
    const batch = await batches.write('a.json', '{"dish":"ラーメン"}');
    await batches.list();
    drive.fetch.mockImplementation(async (url, init) => {
      const body = await (await answer(url, init)).arrayBuffer();
      return new Response(url.includes('alt=media') ? body.slice(0, -1) : body);
    });

    const failure = { problem: 'unavailable' };
    await expect(batches.read(batch.id)).rejects.toMatchObject(failure);
    await expect(photos.read(photo.id, to)).rejects.toMatchObject(failure);
    expect(await files.stat(to)).toBeNull();
  });

  test('waits ever longer when throttled, and never in step with another request', async () => {
    const { batches, drive } = connect();
    drive.fetch.mockImplementation(async () => driveError('rateLimitExceeded'));
    await expect(batches.list()).rejects.toThrow();
    await expect(batches.list()).rejects.toThrow();

    const waits = drive.pause.mock.calls.flat();
    expect(waits.map(wait => Math.floor(Math.log2(wait / 1000)))).toEqual([
      0, 1, 2, 3, 0, 1, 2, 3,
    ]);
    expect(new Set(waits).size).toBe(8);
  });

  test('waits as long as Drive asks, and leaves a long wait to the retry plan', async () => {
    const { batches, drive } = connect();
    const comeBackIn = seconds =>
      new Response('', { status: 429, headers: { 'Retry-After': seconds } });
    drive.fetch
      .mockResolvedValueOnce(comeBackIn('20'))
      .mockResolvedValueOnce(comeBackIn('600'));

    await expect(batches.list()).rejects.toMatchObject({
      problem: 'unavailable',
    });
    expect(
      drive.pause.mock.calls.flat().map(wait => Math.floor(wait / 1000)),
    ).toEqual([20]);
  });

  test('a cancelled call ends its request', async () => {
    const { batches, drive } = connect();
    const job = new AbortController();
    drive.fetch.mockImplementation(() => new Promise(() => job.abort()));

    await expect(batches.list(undefined, job.signal)).rejects.toMatchObject({
      code: 'cancelled',
    });
    expect(drive.fetch.mock.lastCall[1].signal.aborted).toBe(true);
  });

  test('gives up on a request that never answers', async () => {
    const { batches, drive } = connect();
    drive.fetch.mockImplementation(
      (_url, { signal }) =>
        new Promise((_resolve, reject) =>
          signal.addEventListener('abort', () => reject(new Error('Aborted'))),
        ),
    );
    jest.useFakeTimers();
    const outcome = batches.list().catch(error => error.problem);
    await jest.advanceTimersByTimeAsync(2 * MINUTE);
    jest.useRealTimers();

    expect(await outcome).toBe('unavailable');
  });
});

describe('the Google account', () => {
  const kotlinError = message =>
    new Error(`com.nitrogooglesignin.GoogleSignInException: ${message}`);

  function signedIn() {
    let current = { user: { id: '108', email: 'you@example.com' } };
    let issued = 0;
    const google = {
      getCurrentUser: () => current,
      getTokens: jest.fn(async () => ({ accessToken: `token-${++issued}` })),
      clearCachedAccessToken: jest.fn(async () => {}),
      signOut: async () => (current = null),
    };
    return { google, ...createGoogleAccount(() => google) };
  }

  test('keeps a token until Drive refuses it', async () => {
    const { google, token, dropToken } = signedIn();
    expect(await Promise.all([token(), token()])).toEqual([
      'token-1',
      'token-1',
    ]);
    await dropToken('token-1');

    expect(google.clearCachedAccessToken).toHaveBeenCalledWith('token-1');
    expect(await token()).toBe('token-2');
  });

  test('signs out when the user declines, but not when the network fails', async () => {
    const { google, token, account } = signedIn();
    google.getTokens.mockRejectedValueOnce(kotlinError('7: '));
    await expect(token()).rejects.toMatchObject({ problem: 'unavailable' });
    expect(await account()).toEqual({ id: '108', label: 'you@example.com' });

    google.getTokens.mockRejectedValueOnce(
      kotlinError('Authorization UI cancelled.'),
    );
    await expect(token()).rejects.toMatchObject({ problem: 'signedOut' });
    expect(await account()).toBeNull();
  });

  test('on iOS it restores the session after a launch, and only a refusal ends it', async () => {
    let current = null;
    const google = {
      getCurrentUser: () => current,
      signOut: jest.fn(async () => {}),
      signIn: jest
        .fn(async () => (current = { user: { id: '108', email: null } }))
        .mockRejectedValueOnce(
          new Error('The Internet connection appears to be offline.'),
        )
        .mockRejectedValueOnce(
          new Error('invalid_grant: Token has been expired or revoked.'),
        ),
    };
    const { account } = createGoogleAccount(() => google, {
      restoresSession: true,
    });

    await expect(account()).rejects.toMatchObject({ problem: 'unavailable' });
    expect(google.signOut).not.toHaveBeenCalled();
    expect(await account()).toBeNull();
    expect(google.signOut).toHaveBeenCalled();
    expect(await account()).toEqual({ id: '108', label: null });
  });
});

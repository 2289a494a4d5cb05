import { DeviceEventEmitter, NativeModules } from 'react-native';

jest.useFakeTimers();

// The library's own JavaScript runs, over a stand-in for its Objective-C half.
let installed;
let contexts;
NativeModules.RNWatch = {
  getIsWatchAppInstalled: async () => installed,
  updateApplicationContext: context => contexts.push(context),
  addListener() {},
  removeListeners() {},
};
jest.unmock('react-native/Libraries/EventEmitter/NativeEventEmitter');

let link;
beforeEach(() => {
  installed = false;
  contexts = [];
  DeviceEventEmitter.removeAllListeners();
  link = require('@/native/watch').createWatchLink();
});

test('holds the first list until the session has activated', async () => {
  const sending = link.publish('one');
  await jest.advanceTimersByTimeAsync(500);
  expect(contexts).toEqual([]);

  installed = true;
  await Promise.all([sending, jest.runAllTimersAsync()]);
  await link.publish('two');
  expect(contexts).toEqual([{ list: 'one' }, { list: 'two' }]);
});

test('no watch is no error, and a watch app installed later gets the latest list', async () => {
  await Promise.all([link.publish('one'), jest.runAllTimersAsync()]);
  await link.publish('two');
  expect(contexts).toEqual([]);

  installed = true;
  DeviceEventEmitter.emit('WatchInstallStatusChanged', { installed });
  await jest.runAllTimersAsync();
  expect(contexts).toEqual([{ list: 'two' }]);
});

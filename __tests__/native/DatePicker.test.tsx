import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { DatePicker } from '@/native/DatePicker';

jest.mock('@react-native-community/datetimepicker', () => 'SystemPicker');
// Jest would load the library's iOS file for both platforms.
jest.mock('react-native-modal-datetime-picker', () => props => {
  const { OS } = require('react-native').Platform;
  const { DateTimePickerModal } = require(
    `react-native-modal-datetime-picker/src/DateTimePickerModal.${OS}`,
  );
  return <DateTimePickerModal {...props} />;
});
jest.useFakeTimers();

function open(system, mode) {
  jest.replaceProperty(Platform, 'OS', system);
  const listeners = { onConfirm: jest.fn(), onCancel: jest.fn() };
  render(
    <DatePicker
      visible
      title="When"
      mode={mode}
      value="2026-04-03T07:30"
      dark={false}
      {...listeners}
    />,
  );
  return listeners;
}

const picker = () => screen.getByLabelText('When');
const choose = reading =>
  fireEvent(picker(), 'change', { type: 'set' }, new Date(`${reading}Z`));

test('iOS shows and returns the wall clock, with no zone applied', () => {
  const { onConfirm } = open('ios', 'datetime');
  expect(picker().props).toMatchObject({
    timeZoneName: 'UTC',
    value: new Date('2026-04-03T07:30Z'),
  });
  choose('2026-03-29T01:30');
  fireEvent.press(screen.getByText('Confirm'));
  expect(onConfirm.mock.calls).toEqual([['2026-03-29T01:30']]);
});

test('Android asks for the time on the day that was chosen', () => {
  const { onConfirm } = open('android', 'datetime');
  choose('2026-03-29T07:30');
  expect(picker().props).toMatchObject({
    mode: 'time',
    value: new Date('2026-03-29T07:30Z'),
  });
  choose('2026-03-29T23:45');
  expect(onConfirm.mock.calls).toEqual([['2026-03-29T23:45']]);
});

test('cancelling the time on Android changes nothing, and starts again at the day', () => {
  const { onConfirm, onCancel } = open('android', 'datetime');
  choose('2026-03-29T07:30');
  fireEvent(picker(), 'change', { type: 'dismissed' });
  expect(onCancel).toHaveBeenCalledTimes(1);
  expect(onConfirm).not.toHaveBeenCalled();
  expect(picker().props.mode).toBe('date');
});

test('a date alone takes one step on Android', () => {
  const { onConfirm } = open('android', 'date');
  choose('2026-03-29T07:30');
  expect(onConfirm.mock.calls).toEqual([['2026-03-29T07:30']]);
});

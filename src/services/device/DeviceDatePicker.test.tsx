import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { useClockStore } from '@/utils/clockStore';

import { DeviceDatePicker } from './DeviceDatePicker';

jest.mock('@react-native-community/datetimepicker', () => 'NativeDatePicker');

function renderPicker(props) {
  useClockStore.setState({ timeZone: 'Europe/Istanbul' });
  render(
    <DeviceDatePicker
      initialDate="2027-03-10"
      onConfirm={jest.fn()}
      onCancel={jest.fn()}
      {...props}
    />,
  );
  return screen.UNSAFE_getByType('NativeDatePicker');
}

it('confirms the picked instant as a date in the device zone', () => {
  const onConfirm = jest.fn();

  fireEvent(
    renderPicker({ onConfirm }),
    'change',
    { type: 'set' },
    new Date('2027-03-14T21:30:00Z'),
  );
  if (Platform.OS === 'ios') fireEvent.press(screen.getByText('Done'));

  expect(onConfirm).toHaveBeenCalledWith('2027-03-15');
});

it('raises the initial date to the minimum', () => {
  const picker = renderPicker({ minimumDate: '2027-03-20' });

  expect(picker.props.value).toEqual(new Date('2027-03-20T09:00:00Z'));
});

it('never passes a maximum before the minimum', () => {
  const picker = renderPicker({ minimumDate: '2027-03-20', maximumDate: '2027-03-19' });

  expect(picker.props.maximumDate).toEqual(new Date('2027-03-20T20:59:00Z'));
});

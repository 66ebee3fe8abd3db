import {DateTimePickerAndroid} from '@react-native-community/datetimepicker';
import {fireEvent, render, screen} from '@testing-library/react-native';
import {Platform} from 'react-native';
import {FakeDatePicker} from '../../../dev/fakes/DatePicker';
import {describePlatform} from '../../../test/platform';
import {DatePicker} from './DatePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: {open: jest.fn(), dismiss: jest.fn()},
}));

const props = {
  value: '2027-01-10',
  min: '2027-01-05',
  max: '2027-02-20',
  onChange: jest.fn(),
  onClose: jest.fn(),
};

const getNativeProps = () =>
  Platform.OS === 'android'
    ? DateTimePickerAndroid.open.mock.lastCall[0]
    : screen.UNSAFE_getByType('DateTimePicker').props;

beforeEach(() => jest.clearAllMocks());

test('passes the dates as local midnight', () => {
  render(<DatePicker {...props} />);

  expect(getNativeProps()).toMatchObject({
    value: new Date(2027, 0, 10),
    minimumDate: new Date(2027, 0, 5),
    maximumDate: new Date(2027, 1, 20),
  });
});

test('reports the local day of the chosen date', () => {
  render(<DatePicker {...props} />);

  getNativeProps().onValueChange({}, new Date(2027, 0, 31, 23, 30));

  expect(props.onChange).toHaveBeenCalledWith('2027-01-31');
});

describePlatform('android', () => {
  test.each(['onValueChange', 'onDismiss'])('closes after %s', callback => {
    render(<DatePicker {...props} />);

    getNativeProps()[callback]({}, new Date(2027, 0, 31));

    expect(props.onClose).toHaveBeenCalledTimes(1);
  });

  test('does not reopen the dialog when a callback changes', () => {
    render(<DatePicker {...props} />);

    screen.rerender(<DatePicker {...props} onChange={() => {}} />);

    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
  });

  test('dismisses the dialog on unmount', () => {
    render(<DatePicker {...props} />);
    DateTimePickerAndroid.dismiss.mockClear();

    screen.unmount();

    expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('date');
  });
});

describe('fake', () => {
  test('reports a pressed day', () => {
    render(<FakeDatePicker {...props} />);

    fireEvent.press(screen.getByRole('button', {name: '2027-01-31'}));

    expect(props.onChange).toHaveBeenCalledWith('2027-01-31');
  });

  test.each([
    ['2027-02-20', [['2027-02-20']]],
    ['2027-02-21', []],
    ['2027-01-04', []],
    ['2027-02', []],
  ])('typing %s gives %j', (text, expectedCalls) => {
    render(<FakeDatePicker {...props} />);

    fireEvent.changeText(screen.getByTestId('date-picker-input'), text);

    expect(props.onChange.mock.calls).toEqual(expectedCalls);
  });
});

import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { DateField, TimeField } from '../../components/common/DateTimeFields';
import { TimeTextField } from '../../components/common/TimeTextField';

// In New York, where these tests run, this is already the next day in UTC and in London.
const PICKED_DATE = new Date(2027, 6, 24, 23, 30);

const pressButton = (name) => fireEvent.press(screen.getByRole('button', { name }));

describe.each([
  { Field: DateField, mode: 'date', value: '2027-07-10', expectedValue: '2027-07-24' },
  { Field: TimeField, mode: 'time', value: '18:00', expectedValue: '23:30' },
])('the $mode picker', ({ Field, mode, value, expectedValue }) => {
  const onChange = jest.fn();

  function openPicker() {
    render(<Field label="Start" value={value} onChange={onChange} />);
    pressButton(/^Start:/);
  }

  describe('on iOS', () => {
    beforeEach(() => {
      openPicker();
      fireEvent(screen.UNSAFE_getByType(DateTimePicker), 'valueChange', {}, PICKED_DATE);
    });

    test('reports the device’s local value on Done', () => {
      pressButton('Done');
      expect(onChange.mock.calls).toEqual([[expectedValue]]);
    });

    test('reports nothing on Close', () => {
      pressButton('Close');
      expect(onChange).not.toHaveBeenCalled();
    });
  });

  describe('on Android', () => {
    const openDialog = jest.spyOn(DateTimePickerAndroid, 'open').mockImplementation();
    let platformOverride;

    beforeEach(() => {
      platformOverride = jest.replaceProperty(Platform, 'OS', 'android');
      openPicker();
    });
    afterEach(() => platformOverride.restore());

    test('opens the system dialog with a 24-hour clock', () => {
      expect(openDialog.mock.lastCall).toMatchObject([{ mode, is24Hour: true }]);
    });

    test('reports the device’s local value on OK', () => {
      openDialog.mock.lastCall[0].onValueChange({}, PICKED_DATE);
      expect(onChange.mock.calls).toEqual([[expectedValue]]);
    });
  });
});

describe('a typed time', () => {
  const onChange = jest.fn();
  const getInput = () => screen.getByLabelText('Start');

  beforeEach(() => {
    render(<TimeTextField label="Start" value="09:30" onChange={onChange} />);
  });

  test.each([
    ['1830', '18:30'],
    ['9.05', '09:05'],
    ['6pm', '6pm'],
    ['', ''],
  ])('reports "%s" as "%s"', (text, expectedValue) => {
    fireEvent.changeText(getInput(), text);
    expect(onChange.mock.calls).toEqual([[expectedValue]]);
  });

  test('is not reformatted until the field loses focus', () => {
    fireEvent.changeText(getInput(), '930');
    expect(getInput()).toHaveDisplayValue('930');
    fireEvent(getInput(), 'blur');
    expect(getInput()).toHaveDisplayValue('09:30');
  });
});

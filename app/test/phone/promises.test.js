import { fireEvent, render, screen } from '@testing-library/react-native';
import TimeInput from '../../src/components/TimeInput';
import { offeredPromises } from '../../src/screens/repairs/intake/promises';

const timedAt = (now) =>
  offeredPromises(now, 'Asia/Riyadh')
    .filter(({ promisedTime }) => promisedTime)
    .map((promise) => Object.values(promise).join(' '));

test.each([
  ['12:02', '2027-03-10T09:02:00.000Z', ['hour 2027-03-10 13:05', 'evening 2027-03-10 20:00']],
  ['19:30', '2027-03-10T16:30:00.000Z', ['hour 2027-03-10 20:30']],
  ['23:30', '2027-03-10T20:30:00.000Z', ['hour 2027-03-11 00:30']],
])('at %s on the shop’s clock, the timed promises are at least an hour away', (_clock, now, offered) => {
  expect(timedAt(now)).toEqual(offered);
});

test('the time picker is left alone while its form redraws, and gives the time chosen', () => {
  const chosen = [];
  const input = () => <TimeInput label="Time" placeholder="Any time" value="" onChange={(time) => chosen.push(time)} />;
  render(input());
  fireEvent.press(screen.getByRole('button', { name: 'Any time' }));
  const picker = screen.UNSAFE_getByType('DateTimePicker');
  const { props } = picker;
  screen.rerender(input());
  expect(picker.props).toBe(props);
  fireEvent(picker, 'valueChange', {}, new Date('2000-01-01T17:05:00'));
  expect(chosen).toEqual(['17:05']);
});

import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { TestShop } from '../../../core/test/support/shop';
import { AppearanceContext } from '../../context/AppearanceContext';
import AppFrame from '../../src/components/AppFrame';
import Button from '../../src/components/Button';
import DayInput from '../../src/components/DayInput';
import { closeAllSheets } from '../../src/components/sheets';
import TapShield from '../../src/components/TapShield';
import Text from '../../src/components/Text';
import { newId } from '../../src/device/ids';
import { openShop, settle } from './support/open-shop';

jest.useFakeTimers();
afterEach(() => act(closeAllSheets));

async function openCustomerSheet() {
  const shop = new TestShop();
  await shop.write('editShop', { name: 'Noor Mobile' });
  const replica = await openShop(shop);
  fireEvent.press(screen.getByRole('button', { name: 'New customer' }));
  await settle();
  return replica;
}

test('a second tap is dropped only if it comes soon and in the same place', async () => {
  const onPress = jest.fn();
  render(
    <>
      <Button label="Deliver" onPress={onPress} />
      <TapShield />
    </>,
  );
  const actsAfter = (timestamp, pageX) => {
    fireEvent.press(screen.getByRole('button'), { nativeEvent: { timestamp, pageX, pageY: 800 } });
    return onPress.mock.calls.length;
  };
  expect([actsAfter(1000, 100), actsAfter(1060, 105), actsAfter(1400, 90)]).toEqual([1, 1, 1]);
  expect([actsAfter(1500, 100), actsAfter(1560, 150)]).toEqual([2, 3]);
  const patch = () => screen.UNSAFE_getByType(TapShield).findAllByProps({ collapsable: false })[0];
  expect(patch().props.style).toMatchObject({ left: 126, top: 776, width: 48, height: 48 });
  await settle();
  expect(patch()).toBeUndefined();
});

test('the screen under a sheet is hidden from screen readers by a view that cannot be flattened', async () => {
  await openCustomerSheet();
  let cover = screen.getByText('Noor Mobile', { includeHiddenElements: true });
  while (!cover.props['aria-hidden']) cover = cover.parent;
  expect(cover.props.collapsable).toBe(false);
});

test('Back closes the sheet on top, though the one beneath was redrawn after it', async () => {
  const listeners = [];
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_name, listener) => {
    listeners.unshift(listener);
    return { remove: () => listeners.splice(listeners.indexOf(listener), 1) };
  });
  const pressBack = () => act(() => void listeners.some((listener) => listener()));
  const replica = await openCustomerSheet();
  fireEvent.changeText(screen.getByLabelText('Name'), 'Sara');
  const count = listeners.length;
  pressBack();
  await act(() => replica.submit({ action: 'editShop', input: { name: 'Al Noor' }, key: newId() }));
  expect(screen.getByText('Discard what you typed?')).toBeOnTheScreen();
  expect(listeners).toHaveLength(count);
  pressBack();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Sara');
});

test('an open date picker is given nothing new when its form is redrawn', () => {
  const chosen = [];
  const input = (drawing) => <DayInput label="Date" value="" onChange={(day) => chosen.push([drawing, day])} />;
  render(input(1));
  fireEvent.press(screen.getByRole('button'));
  const picker = screen.UNSAFE_getByType('DateTimePicker');
  const { props } = picker;
  screen.rerender(input(2));
  expect(picker.props).toBe(props);
  fireEvent(picker, 'valueChange', {}, new Date(2027, 2, 9));
  expect(chosen).toEqual([[2, '2027-03-09']]);
});

test('an Arabic line that starts with a Latin word still runs from the right', () => {
  render(
    <AppearanceContext value={{ rtl: true, fontScale: 1 }}>
      <Text>iPhone جاهز</Text>
    </AppearanceContext>,
  );
  expect(screen.getByText('iPhone جاهز')).toHaveStyle({ writingDirection: 'rtl' });
});

test('everything is kept clear of a notch at either side', () => {
  render(<AppFrame />);
  expect(screen.UNSAFE_getAllByType(SafeAreaView).at(-1).props.edges).toEqual(['left', 'right']);
});

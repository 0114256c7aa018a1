import { fireEvent, render, screen } from '@testing-library/react-native';
import App from '../../App';

jest.useFakeTimers();

test('a new phone opens on Sign-in and asks for its server', async () => {
  render(<App />);
  fireEvent.changeText(await screen.findByPlaceholderText('https://', {}, { timeout: 30_000 }), 'https://shop.example');
  expect(screen.getByText('Welcome back')).toBeOnTheScreen();
  expect(screen.getByLabelText(/Server address/)).toHaveDisplayValue('https://shop.example');
});

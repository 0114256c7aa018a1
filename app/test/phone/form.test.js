import { act, renderHook } from '@testing-library/react-native';
import { useForm } from '../../src/hooks/useForm';

test('a photo that arrives as a key is typed stays in the form', () => {
  const initial = { photoIds: [], model: '' };
  const { result } = renderHook(() => useForm({ initial, save: async () => undefined }));
  act(() => {
    result.current.set({ photoIds: ['photo'] });
    result.current.set({ model: 'A' });
  });
  expect(result.current.values).toEqual({ photoIds: ['photo'], model: 'A' });
});

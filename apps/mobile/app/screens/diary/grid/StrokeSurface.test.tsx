import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { GestureHandlerRootView, State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { StrokeSurface } from './StrokeSurface';

async function dragUntil(state) {
  const onDrop = jest.fn();
  render(
    <GestureHandlerRootView>
      <StrokeSurface onTap={jest.fn()} onDrop={onDrop} preview={() => null} />
    </GestureHandlerRootView>,
  );
  const nativeEvent = { layout: { width: 400, height: 800 } };
  await act(async () => fireEvent(screen.getByTestId('diary-grid'), 'layout', { nativeEvent }));
  act(() =>
    fireGestureHandler(getByGestureTestId('finger-drag'), [
      { state: State.BEGAN, x: 40, y: 200 },
      { state: State.ACTIVE, x: 42, y: 203 },
      { state, x: 300, y: 400 },
    ]),
  );
  return onDrop.mock.calls;
}

test('a drag runs from where the finger came down to where it lifted', async () => {
  expect(await dragUntil(State.END)).toEqual([
    [
      { across: 0.1, down: 0.25 },
      { across: 0.75, down: 0.5 },
    ],
  ]);
});

test('a drag that the system interrupts changes nothing', async () => {
  expect(await dragUntil(State.CANCELLED)).toEqual([]);
});

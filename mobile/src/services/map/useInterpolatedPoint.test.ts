import { act, renderHook } from '@testing-library/react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useInterpolatedPoint } from './useInterpolatedPoint';

jest.mock('react-native-reanimated', () => ({ useReducedMotion: jest.fn() }));

const START = { lat: 29, lng: 47 };
const END = { lat: 30, lng: 48 };

beforeEach(() => {
  jest.useFakeTimers();
  jest.mocked(useReducedMotion).mockReturnValue(false);
});
afterEach(() => jest.useRealTimers());

function renderMovingPoint() {
  const hook = renderHook(useInterpolatedPoint, { initialProps: START });
  hook.rerender(END);
  return hook;
}

function advanceTime(durationMs: number) {
  act(() => jest.advanceTimersByTime(durationMs));
}

it('returns the initial point on the first render', () => {
  const { result } = renderHook(useInterpolatedPoint, { initialProps: START });

  expect(result.current).toEqual(START);
});

it('returns the midpoint after 500 ms', () => {
  const { result } = renderMovingPoint();

  advanceTime(500);

  expect(result.current).toEqual({ lat: expect.closeTo(29.5, 1), lng: expect.closeTo(47.5, 1) });
});

it('ends exactly at the new point', () => {
  const { result } = renderMovingPoint();

  advanceTime(1_100);

  expect(result.current).toEqual(END);
});

it('continues from the displayed point when the target changes midway', () => {
  const { result, rerender } = renderMovingPoint();
  advanceTime(500);

  rerender(START);
  advanceTime(500);

  expect(result.current.lat).toBeCloseTo(29.25, 1);
});

it('does not restart for a new object with equal coordinates', () => {
  const { result, rerender } = renderMovingPoint();
  advanceTime(500);

  rerender({ ...END });
  advanceTime(600);

  expect(result.current).toEqual(END);
});

it('returns the new point immediately under reduced motion', () => {
  jest.mocked(useReducedMotion).mockReturnValue(true);

  const { result } = renderMovingPoint();

  expect(result.current).toEqual(END);
});

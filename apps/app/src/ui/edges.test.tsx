import { DeviceEventEmitter, KeyboardAvoidingView, Platform, StyleSheet } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { act, fireEvent, render, screen } from '@/testing/render';
import { NavigationRail, Screen, Sheet } from '.';

const INSETS = { top: 59, bottom: 34, left: 47, right: 48 };
const [WINDOW_HEIGHT, KEYBOARD_HEIGHT] = [844, 300];
const save = { label: 'Guardar', onPress() {} };
const FRAMES = {
  screen: <Screen title="Cliente" primaryAction={save} />,
  sheet: <Sheet visible title="Cliente" primaryAction={save} />,
};

const show = (element) => render(<SafeAreaInsetsContext value={INSETS}>{element}</SafeAreaInsetsContext>);

/** What the views around an element keep clear on one side of it. */
function roomAround(element, side) {
  let room = 0;
  for (let view = element.parent; view; view = view.parent) {
    const style = (view.type === 'View' && StyleSheet.flatten(view.props.style)) || {};
    room += (style[`padding${side}`] ?? 0) + (style[`border${side}Width`] ?? 0);
  }
  return room;
}

const keyboard = (change, endCoordinates) =>
  act(async () =>
    DeviceEventEmitter.emit(`keyboard${Platform.OS === 'ios' ? 'Will' : 'Did'}${change}`, { endCoordinates }),
  );

describe.each(Object.keys(FRAMES))('a %s', (name) => {
  const action = () => screen.getByRole('button', { name: 'Guardar' });

  test('stays clear of the status bar, the home bar and a notch at either side', () => {
    show(FRAMES[name]);
    expect(roomAround(screen.getByRole('heading'), 'Top')).toBeGreaterThanOrEqual(INSETS.top);
    expect(roomAround(action(), 'Bottom')).toBe(INSETS.bottom);
    expect(roomAround(action(), 'Left')).toBe(INSETS.left);
    expect(roomAround(action(), 'Right')).toBe(INSETS.right);
  });

  test('keeps its main action right above the keyboard', async () => {
    show(FRAMES[name]);
    const layout = { x: 0, y: 0, width: 390, height: WINDOW_HEIGHT };
    const [frame] = screen.UNSAFE_getByType(KeyboardAvoidingView).findAllByType('View');
    await act(async () => fireEvent(frame, 'layout', { persist() {}, nativeEvent: { layout } }));
    await keyboard('Show', { screenY: WINDOW_HEIGHT - KEYBOARD_HEIGHT, height: KEYBOARD_HEIGHT });
    expect(roomAround(action(), 'Bottom')).toBe(KEYBOARD_HEIGHT);
    await keyboard('Hide', { screenY: WINDOW_HEIGHT, height: 0 });
    expect(roomAround(action(), 'Bottom')).toBe(INSETS.bottom);
  });
});

test('the rail stays clear of the status bar and the notch', () => {
  show(<NavigationRail items={[{ ...save, icon: 'home-outline' }]} />);
  const item = screen.getByRole('button');
  expect(['Top', 'Left', 'Bottom'].map((side) => roomAround(item, side))).toEqual([59, 47, 34]);
});

import { View } from 'react-native';
import type { PlainButtonType } from './types';

const STATE_LAYER = { stateLayer: '' };

/**
 * The browser's own button, whose hovered and pressed looks are in index.html. A Pressable is drawn again as it is
 * pressed, released, hovered and focused, all of which a tap does before it counts.
 */
export const PlainButton: PlainButtonType = ({ onPress, ...view }) => (
  <View role="button" {...view} {...{ onClick: onPress, dataSet: STATE_LAYER }} />
);

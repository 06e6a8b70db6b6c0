import { Pressable } from 'react-native';
import Animated from 'react-native-reanimated';

/** A Pressable whose style accepts CSS transitions. */
export const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

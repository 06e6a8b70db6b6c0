// A browser runs CSS transitions itself, so each row avoids Reanimated's wrapper.
export { Pressable as AnimatedPressable } from 'react-native';

import { type ReactNode, useState } from 'react';
import { type PressableProps, StyleSheet, type ViewProps } from 'react-native';

import { DURATIONS_MS, LAYOUT } from '../theme/theme';
import { AnimatedPressable } from './animated-pressable';

const DIMMED_OPACITY = 0.55;

export interface TouchableProps extends Omit<
  PressableProps,
  'style' | 'children' | 'onPress' | 'onPressIn' | 'onPressOut'
> {
  readonly onPress?: () => void;
  readonly style?: ViewProps['style'];
  readonly children: ReactNode;
}

/** The base of every control: a button of at least 44 points that fades while pressed. */
export function Touchable({
  style,
  ...pressableProps
}: TouchableProps): ReactNode {
  const [isPressed, setIsPressed] = useState(false);
  const { role, onPress } = pressableProps;

  /** react-native-web activates only buttons with the Space key. */
  function handleKeyUp({
    nativeEvent,
  }: {
    nativeEvent: { key: string };
  }): void {
    if (nativeEvent.key === ' ') onPress?.();
  }

  return (
    <AnimatedPressable
      role="button"
      {...pressableProps}
      onKeyUp={
        role === 'radio' || role === 'checkbox' ? handleKeyUp : undefined
      }
      onPressIn={() => setIsPressed(true)}
      onPressOut={() => setIsPressed(false)}
      style={[
        styles.target,
        style,
        {
          opacity: isPressed || pressableProps.disabled ? DIMMED_OPACITY : 1,
          transitionProperty: 'opacity',
          transitionDuration: `${DURATIONS_MS.press}ms`,
        },
      ]}
    />
  );
}

const styles = StyleSheet.create({
  target: {
    minWidth: LAYOUT.touchTargetSize,
    minHeight: LAYOUT.touchTargetSize,
  },
});

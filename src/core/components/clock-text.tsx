import type { ReactNode } from 'react';
import { Text } from 'react-native';

import { FONT_FAMILIES } from '../theme/theme';
import { AppText, type AppTextProps } from './app-text';

/** The dot-matrix font draws its colon as two crosses. */
const COLON_STYLE = { fontFamily: FONT_FAMILIES.regular, letterSpacing: 3 };

export function ClockText({
  time,
  ...textProps
}: AppTextProps & { readonly time: string }): ReactNode {
  return (
    <AppText variant="clock" {...textProps}>
      {time.split(/(:)/).map((part, index) =>
        part === ':' ? (
          <Text key={index} style={COLON_STYLE}>
            :
          </Text>
        ) : (
          part
        )
      )}
    </AppText>
  );
}

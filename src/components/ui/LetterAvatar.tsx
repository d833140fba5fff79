import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS, useColors } from '../theme';
import { AppIcon } from './AppIcon';
import { AppText } from './AppText';

export const AVATAR_SIZE = 40;

/** Shows the first letter of `name`, or a globe for null. Favicons are never fetched. */
export function LetterAvatar({ name }: { name: string | null }): ReactNode {
  return (
    <View aria-hidden style={[styles.avatar, { backgroundColor: useColors().primaryContainer }]}>
      {name === null ? (
        <AppIcon name="earth" color="onPrimaryContainer" />
      ) : (
        <AppText variant="row" color="onPrimaryContainer" maxFontSizeMultiplier={1.3}>
          {[...name][0]?.toUpperCase()}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: {
    width: AVATAR_SIZE,
    height: AVATAR_SIZE,
    borderRadius: RADIUS.input,
    alignItems: 'center',
    justifyContent: 'center',
  },
});

import { useCardAnimation } from '@react-navigation/stack';
import { useEffect, useState } from 'react';
import type { ReactNode } from 'react';
import { Animated, Pressable, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { useAppModel } from '../../../hooks/useAppModel';
import { useRootNavigation } from '../../navigation/routes';
import { RADIUS, SCRIM_COLOR, SPACING, useColors } from '../../theme';
import { Column } from '../../ui/layout';
import { RejectedShare, SharedLinks } from './ShareContent';

const SLIDE_DISTANCE = 240;

/** The bottom sheet for `AppModel.share`. It stays on the stack for as long as that is set. */
export function ShareScreen(): ReactNode {
  const model = useAppModel();
  const navigation = useRootNavigation();
  const insets = useSafeAreaInsets();
  const { progress } = useCardAnimation().current;
  const share = useStore(model.share);
  // The last share stays visible while the sheet slides out.
  const [visibleShare, setVisibleShare] = useState(share);
  if (share && share !== visibleShare) setVisibleShare(share);

  useEffect(
    () => navigation.addListener('beforeRemove', () => model.closeShare()),
    [navigation, model],
  );
  useEffect(() => {
    if (!share && navigation.getState().routes.some((route) => route.name === 'Share')) {
      navigation.goBack();
    }
  }, [share, navigation]);

  const translateY = progress.interpolate({ inputRange: [0, 1], outputRange: [SLIDE_DISTANCE, 0] });
  const sheetStyle = {
    backgroundColor: useColors().surface,
    paddingBottom: insets.bottom + SPACING.lg,
    transform: [{ translateY }],
  };
  const close = (): void => model.closeShare();

  return (
    <Column grow style={[styles.scrim, { paddingTop: insets.top + SPACING.xxl }]}>
      <Pressable
        accessible={false}
        focusable={false}
        style={StyleSheet.absoluteFill}
        onPress={close}
      />
      {visibleShare && (
        <Animated.View
          key={visibleShare.id}
          role="dialog"
          aria-modal
          style={[styles.sheet, sheetStyle]}
        >
          {typeof visibleShare.content === 'string' ? (
            <RejectedShare rejection={visibleShare.content} onClose={close} />
          ) : (
            <SharedLinks content={visibleShare.content} onClose={close} />
          )}
        </Animated.View>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  scrim: { justifyContent: 'flex-end', backgroundColor: SCRIM_COLOR },
  sheet: {
    flexShrink: 1,
    gap: SPACING.md,
    paddingTop: SPACING.xl,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
  },
});

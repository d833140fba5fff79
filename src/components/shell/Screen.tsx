import { DrawerActions, useIsFocused, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet } from 'react-native';
import { SafeAreaView, useSafeAreaInsets } from 'react-native-safe-area-context';

import { ROW_MIN_HEIGHT, SPACING, useColors } from '../theme';
import { AppIconButton } from '../ui/AppButton';
import { AppText } from '../ui/AppText';
import { Row } from '../ui/layout';
import { ClipboardBanner } from './ClipboardBanner';

interface ScreenProps {
  title: string;
  /** A smaller title, for screens below the drawer's destinations. */
  isCompact?: boolean;
  isTitleCentered?: boolean;
  /** Defaults to the button that opens the drawer. */
  leading?: ReactNode;
  trailing?: ReactNode;
  children: ReactNode;
}

function MenuButton(): ReactNode {
  const navigation = useNavigation();
  const openDrawer = (): void => navigation.dispatch(DrawerActions.openDrawer());
  return <AppIconButton icon="menu" label="Open menu" onPress={openDrawer} />;
}

export function BackButton(): ReactNode {
  const navigation = useNavigation();
  return <AppIconButton icon="arrow-left" label="Back" onPress={() => navigation.goBack()} />;
}

/** The frame of every screen: safe area, keyboard avoidance, app bar and clipboard banner. */
export function Screen({
  title,
  isCompact,
  isTitleCentered,
  leading,
  trailing,
  children,
}: ScreenProps): ReactNode {
  const isFocused = useIsFocused();
  const backgroundColor = useColors().background;
  return (
    <KeyboardAvoidingView behavior="padding" style={[styles.fill, { backgroundColor }]}>
      <SafeAreaView edges={['top', 'left', 'right']} style={styles.fill}>
        <Row gap="xs" style={styles.appBar}>
          {leading ?? <MenuButton />}
          <AppText
            role="heading"
            variant={isCompact ? 'heading' : 'title'}
            numberOfLines={1}
            maxFontSizeMultiplier={1.3}
            style={[styles.fill, isTitleCentered && styles.centered]}
          >
            {title}
          </AppText>
          {trailing}
        </Row>
        {isFocused && <ClipboardBanner />}
        {children}
      </SafeAreaView>
    </KeyboardAvoidingView>
  );
}

/** The space below scrolling content that keeps it clear of the home bar. */
export function useBottomPadding(): number {
  return useSafeAreaInsets().bottom + SPACING.xl;
}

export function ScreenScrollView(props: { children: ReactNode }): ReactNode {
  return (
    <ScrollView
      {...props}
      keyboardShouldPersistTaps="handled"
      style={styles.fill}
      contentContainerStyle={[styles.content, { paddingBottom: useBottomPadding() }]}
    />
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  centered: { textAlign: 'center' },
  appBar: { minHeight: ROW_MIN_HEIGHT, paddingHorizontal: SPACING.xs },
  content: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.xs, gap: SPACING.lg },
});

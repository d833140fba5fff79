import type { ReactNode } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { ScrollView, StyleSheet } from 'react-native';

import { AppButton } from '../ui/AppButton';
import { EmptyState } from '../ui/EmptyState';

export function CrashScreen({ resetErrorBoundary }: FallbackProps): ReactNode {
  return (
    <ScrollView contentContainerStyle={styles.content}>
      <EmptyState
        icon="alert-circle-outline"
        title="Something went wrong"
        description="Your saved rules, settings and activity are safe."
      >
        <AppButton mode="contained" label="Back to Home" onPress={() => resetErrorBoundary()} />
      </EmptyState>
    </ScrollView>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1, justifyContent: 'center' } });

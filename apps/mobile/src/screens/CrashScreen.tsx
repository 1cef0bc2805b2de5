import type { FallbackProps } from 'react-error-boundary';
import { ScrollView } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { createThemedStyles, spacing } from '../theme';
import { EmptyState } from '../ui';

/** Replaces the app after a render error. Restarting mounts the navigator again, on the map. */
export function CrashScreen({ resetErrorBoundary }: FallbackProps) {
  const styles = useStyles();
  return (
    <SafeAreaView style={styles.page}>
      <ScrollView contentContainerStyle={styles.content}>
        <EmptyState
          icon="alert-triangle"
          tone="error"
          title="Alight hit a problem"
          message="Your saved journeys and settings are still on this phone."
          action={{ label: 'Restart Alight', onPress: () => resetErrorBoundary() }}
        />
      </ScrollView>
    </SafeAreaView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  page: { flex: 1, backgroundColor: colors.background },
  content: { flexGrow: 1, justifyContent: 'center', padding: spacing.lg },
}));

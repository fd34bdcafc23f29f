import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../theme/AppText';
import { ScrollArea } from './ScrollArea';

interface EmptyStateProps {
  illustration?: ReactNode;
  title: string;
  message: string;
  /** The button that leaves the empty state. */
  children?: ReactNode;
}

/** Centred in the space that it is given, and scrolls when that is too small. */
export function EmptyState({
  illustration,
  title,
  message,
  children,
}: EmptyStateProps): ReactElement {
  return (
    <ScrollArea contentStyle={styles.content}>
      {illustration}
      <AppText role="heading" variant="title" align="center" style={styles.title}>
        {title}
      </AppText>
      <AppText color="textSecondary" align="center" style={styles.message}>
        {message}
      </AppText>
      {children}
    </ScrollArea>
  );
}

const styles = StyleSheet.create({
  content: { alignItems: 'center', justifyContent: 'center', gap: 6 },
  title: { marginTop: 10 },
  message: { maxWidth: 290, marginBottom: 12 },
});

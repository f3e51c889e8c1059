import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Glow, ScrollScreen } from '../../components';
import { spacing } from '../../theme';

interface AuthLayoutProps {
  header?: ReactNode;
  children: ReactNode;
}

export function AuthLayout({
  header,
  children,
}: AuthLayoutProps): ReactElement {
  return (
    <ScrollScreen
      header={header}
      backdrop={<Glow opacity={0.22} radiusX={95} radiusY={42} />}
      contentStyle={styles.content}
    >
      {children}
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.xl, paddingHorizontal: spacing.xl },
});

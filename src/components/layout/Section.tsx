import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { createStylesHook } from '../theme/theme';
import { SectionHeader } from './SectionHeader';

interface SectionProps {
  title: string;
  detail?: string;
  /** Rows. */
  children: ReactNode;
}

export function Section({ children, ...headerProps }: SectionProps): ReactElement {
  return (
    <View>
      <View style={useStyles().header}>
        <SectionHeader {...headerProps} />
      </View>
      {children}
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  header: {
    paddingTop: 16,
    paddingBottom: 10,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
  },
}));

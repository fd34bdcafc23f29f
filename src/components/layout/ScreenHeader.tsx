import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../controls/IconButton';
import { HEIGHTS } from '../theme/metrics';
import { TitleBlock, type TitleBlockProps } from './TitleBlock';

interface ScreenHeaderProps extends TitleBlockProps {
  onBack: () => void;
  /** Shows a cross in place of the chevron. */
  isModal?: boolean;
  /** Icon buttons at the right. */
  children?: ReactNode;
}

export function ScreenHeader({
  onBack,
  isModal = false,
  children,
  ...titleProps
}: ScreenHeaderProps): ReactElement {
  return (
    <View style={styles.header}>
      <IconButton icon={isModal ? X : ChevronLeft} label="Back" onPress={onBack} />
      <TitleBlock {...titleProps} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: HEIGHTS.header,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: 6,
  },
});

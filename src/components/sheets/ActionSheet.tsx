import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '../controls/Button';
import { Touchable } from '../controls/Touchable';
import { useRowStyles } from '../layout/rowStyles';
import { Icon } from '../theme/Icon';
import { BottomSheet } from './BottomSheet';
import { SheetRowLabel } from './SheetRowLabel';

export interface SheetAction {
  title: string;
  description?: string;
  icon: LucideIcon;
  isDestructive?: boolean;
  /** Called after `onClose`, so it can open another sheet. */
  onPress: () => void;
}

interface ActionSheetProps {
  actions: SheetAction[];
  onClose: () => void;
  /** Shown above the actions. */
  children?: ReactNode;
}

export function ActionSheet({ actions, onClose, children }: ActionSheetProps): ReactElement {
  const styles = useRowStyles();
  return (
    <BottomSheet
      onClose={onClose}
      footer={<Button title="Cancel" variant="secondary" flexGrow={1} onPress={onClose} />}
    >
      {children}
      <View>
        {actions.map(({ title, description, icon, isDestructive, onPress }, index) => {
          const color = isDestructive ? 'danger' : 'text';
          return (
            <Touchable
              key={title}
              aria-label={title}
              accessibilityHint={description}
              style={[styles.row, styles.tallRow, index === actions.length - 1 && styles.lastRow]}
              onPress={() => {
                onClose();
                onPress();
              }}
            >
              <Icon icon={icon} color={color} size={22} />
              <SheetRowLabel label={title} description={description} color={color} />
            </Touchable>
          );
        })}
      </View>
    </BottomSheet>
  );
}

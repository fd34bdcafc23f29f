import Check from 'lucide-react-native/icons/check';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import type { ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { Divider } from '../../../components/layout/Divider';
import { useRowStyles } from '../../../components/layout/rowStyles';
import { AppText } from '../../../components/theme/AppText';
import { Icon } from '../../../components/theme/Icon';
import { useColors } from '../../../components/theme/theme';

const STATUS_LABELS = { completed: 'Done', running: 'In progress', pending: 'Next' };

interface StepRowProps {
  status: keyof typeof STATUS_LABELS;
  label: string;
  /** The step's outcome. Defaults to its status in words. */
  detail?: string;
}

export function StepRow({
  status,
  label,
  detail = STATUS_LABELS[status],
}: StepRowProps): ReactElement {
  const styles = useRowStyles();
  const colors = useColors();
  return (
    <>
      <Divider />
      <View accessible style={[styles.row, styles.lastRow]}>
        {status === 'completed' && <Icon icon={Check} color="success" />}
        {status === 'running' && <ActivityIndicator aria-hidden color={colors.resultAccent} />}
        {status === 'pending' && <Icon icon={CircleDashed} color="outline" />}
        <AppText style={styles.label}>{label}</AppText>
        <AppText color="textSecondary" align="right">
          {detail}
        </AppText>
      </View>
    </>
  );
}

import Settings from 'lucide-react-native/icons/settings';
import Wrench from 'lucide-react-native/icons/wrench';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { IconButton } from '../../components/controls/IconButton';
import { Touchable } from '../../components/controls/Touchable';
import { AppText } from '../../components/theme/AppText';
import { LIMITED_FONT_SCALE, useIsNarrow } from '../../components/theme/fontScale';
import { Icon } from '../../components/theme/Icon';
import { HEIGHTS, MIN_TOUCH_TARGET, RADII, SCREEN_GUTTER } from '../../components/theme/metrics';
import { createStylesHook } from '../../components/theme/theme';

interface ProjectListHeaderProps {
  onToolsPress: () => void;
  onSettingsPress: () => void;
}

export function ProjectListHeader({
  onToolsPress,
  onSettingsPress,
}: ProjectListHeaderProps): ReactElement {
  const styles = useStyles();
  const isNarrow = useIsNarrow();
  return (
    <View style={styles.header}>
      <AppText role="heading" variant="largeTitle" maxFontSizeMultiplier={1}>
        Antennas
      </AppText>
      <View style={styles.buttons}>
        <Touchable onPress={() => onToolsPress()} style={styles.toolsTarget}>
          <View style={styles.toolsChip}>
            {!isNarrow && <Icon icon={Wrench} size={18} />}
            <AppText weight="medium" maxFontSizeMultiplier={LIMITED_FONT_SCALE}>
              Tools
            </AppText>
          </View>
        </Touchable>
        <IconButton icon={Settings} label="Settings" onPress={onSettingsPress} />
      </View>
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingTop: 10,
    paddingBottom: 14,
    paddingLeft: SCREEN_GUTTER,
    paddingRight: 8,
  },
  buttons: { flexDirection: 'row', alignItems: 'center', gap: 4 },
  toolsTarget: { minHeight: MIN_TOUCH_TARGET, justifyContent: 'center' },
  toolsChip: {
    minHeight: HEIGHTS.chip,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 14,
    borderRadius: RADII.chip,
    backgroundColor: colors.surface,
  },
}));

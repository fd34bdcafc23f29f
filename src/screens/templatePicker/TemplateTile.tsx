import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import Svg from 'react-native-svg';
import { Touchable } from '../../components/controls/Touchable';
import { FigurePaths } from '../../components/geometry/FigurePaths';
import { SizedView } from '../../components/layout/SizedView';
import { AppText } from '../../components/theme/AppText';
import { RADII } from '../../components/theme/metrics';
import { createStylesHook } from '../../components/theme/theme';
import { layoutDrawing } from '../../services/drawing/layoutDrawing';
import type { Template } from '../../services/templates/template';
import { createTemplateSketch } from '../../services/templates/templateSketch';

interface TemplateTileProps {
  template: Template;
  onPress: () => void;
}

export function TemplateTile({ template, onPress }: TemplateTileProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={template.name}
      accessibilityHint={template.description}
      onPress={onPress}
    >
      <View style={styles.picture}>
        <TemplateSketch template={template} />
      </View>
      <AppText weight="semiBold">{template.name}</AppText>
      <AppText variant="caption" color="textSecondary">
        {template.description}
      </AppText>
    </Touchable>
  );
}

const TemplateSketch = memo(function TemplateSketch({ template }: { template: Template }) {
  const styles = useStyles();
  return (
    <SizedView aria-hidden style={styles.sketch}>
      {size => (
        <Svg {...size}>
          <FigurePaths
            layout={layoutDrawing(createTemplateSketch(template), [], size)}
            variant="sketch"
          />
        </Svg>
      )}
    </SizedView>
  );
});

const useStyles = createStylesHook(colors => ({
  picture: {
    height: 84,
    marginBottom: 6,
    paddingHorizontal: 9,
    paddingVertical: 6,
    borderRadius: RADII.thumbnail,
    backgroundColor: colors.background,
  },
  sketch: { flex: 1, pointerEvents: 'none' },
}));

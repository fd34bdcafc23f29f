import CircleAlert from 'lucide-react-native/icons/circle-alert';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Touchable } from '../../../components/controls/Touchable';
import { AppText } from '../../../components/theme/AppText';
import { Icon } from '../../../components/theme/Icon';
import { MIN_TOUCH_TARGET, SCREEN_GUTTER } from '../../../components/theme/metrics';
import type { LocatedIssue } from '../../../services/model/issueLookup';
import type { Model } from '../../../services/model/types';
import { getIssueText } from '../../common/modelIssueText';
import { useEditor } from '../editorContext';
import { findIssueFix } from '../issueFixes';

/** A validation result below its table row. Unlike an InlineAlert, it is not announced on mount. */
export function RowIssue({ issue, model }: { issue: LocatedIssue; model: Model }): ReactElement {
  const editor = useEditor();
  const { title, message } = getIssueText(issue);
  const fix = findIssueFix(issue, model);
  const color = issue.isError ? 'danger' : 'warning';
  return (
    <View style={styles.issue}>
      <Icon icon={issue.isError ? CircleAlert : TriangleAlert} color={color} size={18} />
      <AppText variant="caption" color={color} style={styles.text}>
        <AppText variant="caption" color={color} weight="semiBold">
          {title}.
        </AppText>{' '}
        {message}
      </AppText>
      {fix && (
        <Touchable onPress={() => fix.applyFix(editor)} style={styles.fix}>
          <AppText variant="label" weight="semiBold" align="right">
            {fix.title}
          </AppText>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  issue: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingLeft: SCREEN_GUTTER + 5,
    paddingRight: SCREEN_GUTTER,
    paddingBottom: 8,
  },
  text: { flex: 1 },
  fix: {
    minWidth: MIN_TOUCH_TARGET,
    maxWidth: '30%',
    minHeight: MIN_TOUCH_TARGET,
    justifyContent: 'center',
  },
});

import CircleAlert from 'lucide-react-native/icons/circle-alert';
import {
  useContext,
  useEffect,
  useRef,
  type ComponentRef,
  type ReactElement,
  type ReactNode,
} from 'react';
import { View } from 'react-native';
import { KeepVisibleContext } from '../layout/ScrollArea';
import { useAnnouncement } from '../layout/useAnnouncement';
import { AppText } from '../theme/AppText';
import { useFontScale } from '../theme/fontScale';
import { Icon } from '../theme/Icon';
import { HEIGHTS, RADII } from '../theme/metrics';
import { createStylesHook } from '../theme/theme';

export interface FieldTextProps {
  label: string;
  errorText?: string | null;
  /** Shown below the field while it has no error. */
  hint?: string | null;
}

interface FieldFrameProps extends FieldTextProps {
  isFocused?: boolean;
  children: ReactNode;
}

/** The label, border and message that every field has. */
export function FieldFrame({
  label,
  errorText,
  hint,
  isFocused = false,
  children,
}: FieldFrameProps): ReactElement {
  const styles = useStyles();
  const frameRef = useRef<ComponentRef<typeof View>>(null);
  const keepVisible = useContext(KeepVisibleContext);
  const fontScale = useFontScale();
  const hasError = Boolean(errorText);
  useAnnouncement(errorText);

  // hasError is a dependency because the message changes the frame's height.
  useEffect(() => {
    if (isFocused && frameRef.current) return keepVisible(frameRef.current);
  }, [isFocused, hasError, keepVisible]);

  return (
    <View ref={frameRef} collapsable={false} style={styles.frame}>
      <AppText variant="label" color="textSecondary" aria-hidden>
        {label}
      </AppText>
      <View
        style={[
          styles.box,
          (isFocused || hasError) && styles.emphasizedBox,
          hasError && styles.invalidBox,
        ]}
      >
        {children}
      </View>
      {hasError && (
        <View role="alert" aria-live="polite" accessible style={styles.error}>
          <Icon icon={CircleAlert} color="danger" size={16 * fontScale} />
          <AppText variant="label" color="danger" style={styles.errorText}>
            {errorText}
          </AppText>
        </View>
      )}
      {!hasError && Boolean(hint) && (
        <AppText variant="caption" color="textSecondary">
          {hint}
        </AppText>
      )}
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  frame: { gap: 4 },
  box: {
    minHeight: HEIGHTS.field,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    paddingHorizontal: 12,
    borderRadius: RADII.field,
    borderWidth: 1,
    borderColor: colors.outline,
  },
  emphasizedBox: { paddingHorizontal: 11, borderWidth: 2, borderColor: colors.text },
  invalidBox: { borderColor: colors.danger, backgroundColor: colors.dangerTint },
  error: { flexDirection: 'row', gap: 4, paddingTop: 2 },
  errorText: { flex: 1, marginTop: -1 },
}));

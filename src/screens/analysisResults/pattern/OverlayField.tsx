import ChevronsUpDown from 'lucide-react-native/icons/chevrons-up-down';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Touchable } from '../../../components/controls/Touchable';
import { FieldFrame } from '../../../components/fields/FieldFrame';
import { AppText } from '../../../components/theme/AppText';
import { Icon } from '../../../components/theme/Icon';
import { CONTROL_GAP, MIN_TOUCH_TARGET } from '../../../components/theme/metrics';
import type { Analysis } from '../../../services/solver/resultTypes';
import type { ProjectSummary } from '../../../services/storage/projectIndex';
import { useStores } from '../../../services/stores/storesContext';
import { ProjectPickerSheet } from '../../common/ProjectPickerSheet';

export interface PatternOverlay {
  projectName: string;
  analysis: Analysis;
}

interface OverlayFieldProps {
  openProjectId: string;
  overlay: PatternOverlay | null;
  onChange: (overlay: PatternOverlay | null) => void;
}

/** Chooses another project's pattern, or removes the chosen one. */
export function OverlayField({
  openProjectId,
  overlay,
  onChange,
}: OverlayFieldProps): ReactElement {
  const { projectListStore } = useStores();
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  async function loadOverlay({ id, name }: ProjectSummary): Promise<void> {
    const analysis = await projectListStore.loadResult(id);
    if (analysis === null) throw new Error(`Expected a readable result: projectId=${id}`);
    onChange({ projectName: name, analysis });
  }

  return (
    <FieldFrame label="Overlay">
      <Touchable
        aria-label={overlay ? `Remove overlay ${overlay.projectName}` : 'Overlay another antenna'}
        onPress={() => (overlay ? onChange(null) : setIsPickerOpen(true))}
        style={styles.row}
      >
        <AppText variant="fieldValue" numberOfLines={1} style={styles.name}>
          {overlay?.projectName ?? 'None'}
        </AppText>
        <Icon icon={overlay ? X : ChevronsUpDown} color="textSecondary" size={16} />
      </Touchable>
      {isPickerOpen && (
        <ProjectPickerSheet
          title="Overlay another antenna"
          requiresResult
          excludedProjectId={openProjectId}
          onPick={loadOverlay}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  row: {
    flex: 1,
    minHeight: MIN_TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: CONTROL_GAP,
  },
  name: { flex: 1 },
});

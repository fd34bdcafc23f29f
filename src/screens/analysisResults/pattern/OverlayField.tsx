import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement } from 'react';
import { PickerField } from '../../../components/fields/PickerField';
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
    <>
      {overlay ? (
        <PickerField
          label="Overlay"
          valueText={overlay.projectName}
          icon={X}
          accessibleName={`Remove overlay ${overlay.projectName}`}
          onPress={() => onChange(null)}
        />
      ) : (
        <PickerField
          label="Overlay"
          valueText="None"
          accessibleName="Overlay another antenna"
          onPress={() => setIsPickerOpen(true)}
        />
      )}
      {isPickerOpen && (
        <ProjectPickerSheet
          title="Overlay another antenna"
          requiresResult
          excludedProjectId={openProjectId}
          onPick={loadOverlay}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}

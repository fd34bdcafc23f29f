import type { ReactElement } from 'react';
import { InlineAlert } from '../../../components/layout/InlineAlert';
import { BottomSheet } from '../../../components/sheets/BottomSheet';
import { AppText } from '../../../components/theme/AppText';
import { LIMITED_FONT_SCALE, MaxFontScaleContext } from '../../../components/theme/fontScale';
import type { Model } from '../../../services/model/types';
import type { CutAnalysis } from '../../../services/solver/resultTypes';
import { getSolverErrorText } from '../calculation/solverErrorText';
import { MethodTable } from './MethodTable';
import { useMethodAnalysis } from './useMethodAnalysis';

interface MethodComparisonSheetProps {
  model: Model;
  /** The current analysis of `model`, by its own method. */
  analysis: CutAnalysis;
  onClose: () => void;
}

/** Runs the solver method that the model does not use, and shows the two side by side. */
export function MethodComparisonSheet({
  model,
  analysis,
  onClose,
}: MethodComparisonSheetProps): ReactElement {
  const usesGalerkin = model.environment.solverMethod === 'galerkin';
  const state = useMethodAnalysis(model, usesGalerkin ? 'pointMatching' : 'galerkin');
  const otherAnalysis = state.status === 'completed' ? state.analysis : null;
  const columns = usesGalerkin ? [analysis, otherAnalysis] : [otherAnalysis, analysis];
  const missingValue = { number: '', unit: state.status === 'running' ? 'Calculating…' : '–' };

  return (
    <BottomSheet title="Compare with MMANA" onClose={onClose}>
      <MaxFontScaleContext value={LIMITED_FONT_SCALE}>
        <MethodTable columns={columns} missingValue={missingValue} />
      </MaxFontScaleContext>
      {state.status === 'failed' && (
        <InlineAlert
          tone="danger"
          title="Could not calculate"
          message={getSolverErrorText(state.error)}
        />
      )}
      <AppText color="textSecondary">
        MMANA checks the field at one point of each segment, so its reactance shifts with the
        segment count, most of all at bends. The most accurate method checks it along the whole
        wire.
        {model.environment.groundType === 'real' &&
          ' MMANA also finds the impedance over perfect ground, which matters below about 0.2 wavelengths.'}
      </AppText>
      <AppText variant="caption" color="textSecondary">
        Both columns are Wirelobe’s own. Choose the method on the editor’s Environment tab.
      </AppText>
    </BottomSheet>
  );
}

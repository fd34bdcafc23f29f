import type { ReactElement } from 'react';
import { BottomSheet } from '../../../components/sheets/BottomSheet';
import { AppText } from '../../../components/theme/AppText';
import { ValueText } from '../../../components/theme/ValueText';
import type { Figure } from './figures';

interface ExplanationSheetProps {
  figure: Figure;
  onClose: () => void;
}

export function ExplanationSheet({ figure, onClose }: ExplanationSheetProps): ReactElement {
  return (
    <BottomSheet title={figure.label} onClose={onClose}>
      <ValueText variant="metricLarge" value={figure.value} />
      <AppText variant="bodyLarge" color="textSecondary">
        {figure.explanation}
      </AppText>
    </BottomSheet>
  );
}

import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { InlineAlert } from '../../components/layout/InlineAlert';
import { getBoomCorrectionM } from '../../services/fabrication/boomCorrection';
import type { ParametricModel } from '../../services/model/types';
import { BOOM_CORRECTION_NOTE } from '../common/variableChangeText';

/** Follows a list of the model's own lengths, where those to cut are longer. */
export const BoomCorrectionNote = memo(function BoomCorrectionNote({
  model,
}: {
  model: ParametricModel;
}) {
  if (getBoomCorrectionM(model) === 0) return null;
  return (
    <View style={styles.note}>
      <InlineAlert message={BOOM_CORRECTION_NOTE} />
    </View>
  );
});

const styles = StyleSheet.create({ note: { paddingVertical: 16 } });

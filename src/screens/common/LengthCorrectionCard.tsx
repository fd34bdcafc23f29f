import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import Scissors from 'lucide-react-native/icons/scissors';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { observer } from 'mobx-react-lite';
import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { InlineAlert } from '../../components/layout/InlineAlert';
import { AppText } from '../../components/theme/AppText';
import type { ColorName } from '../../components/theme/colors';
import { Icon } from '../../components/theme/Icon';
import { useUnits } from '../../components/theme/units';
import type { Measurement, Project } from '../../services/model/types';
import type { CorrectionAdvice } from '../../services/optimization/lengthCorrection';
import { JobStore } from '../../services/stores/JobStore';
import { useStores } from '../../services/stores/storesContext';
import { getCorrectionText, type CorrectionText } from './correctionText';
import { useParametricModel } from './useParametricModel';

type StatusIcon = [LucideIcon, ColorName];

const STATUS_ICONS: Record<CorrectionAdvice['status'], StatusIcon> = {
  changePart: [Scissors, 'geometryAccent'],
  scaleLengths: [Scissors, 'geometryAccent'],
  onFrequency: [Check, 'success'],
  noMinimum: [TriangleAlert, 'warning'],
  tooFar: [TriangleAlert, 'warning'],
  noSensitivity: [TriangleAlert, 'warning'],
};

const PENDING_TEXT = {
  title: 'Working out the trim…',
  message: 'Finding how far the model’s SWR minimum moves when its length changes.',
};

/** What to change on the built antenna. It renders nothing while the project has no measurement. */
export const LengthCorrectionCard = observer(function LengthCorrectionCard() {
  const { project } = useStores().openProjectStore;
  if (!project?.measurement) return null;
  return <MeasurementAdvice project={project} measurement={project.measurement} />;
});

const MeasurementAdvice = observer(function MeasurementAdvice({
  project,
  measurement,
}: {
  project: Project;
  measurement: Measurement;
}) {
  const units = useUnits();
  const { solver } = useStores().services;
  const [job] = useState(() => new JobStore(solver, 'computeLengthCorrection'));
  const model = useParametricModel(project);
  useEffect(() => {
    void job.runJob({ model, measurement });
    return job.resetJob;
  }, [job, model, measurement]);

  const { state } = job;
  if (state.status === 'failed') {
    return (
      <InlineAlert
        tone="danger"
        title="Could not work out the trim"
        message="The advice needs a model that can be calculated."
        action={{ title: 'Try again', onPress: () => job.runJob({ model, measurement }) }}
      />
    );
  }
  if (state.status !== 'completed')
    return <AdviceText statusIcon={[Scissors, 'textSecondary']} {...PENDING_TEXT} />;
  const wireDiameterMm = 2 * Math.max(...model.geometry.wires.map(wire => wire.radiusMm));
  const context = { units, frequencyMHz: model.environment.frequencyMHz, wireDiameterMm };
  return (
    <AdviceText
      statusIcon={STATUS_ICONS[state.output.status]}
      {...getCorrectionText(state.output, context)}
    />
  );
});

function AdviceText({
  statusIcon: [icon, color],
  title,
  amount,
  message,
}: CorrectionText & { statusIcon: StatusIcon }): ReactElement {
  return (
    <View role="status" aria-live="polite" accessible style={styles.card}>
      <View style={styles.titleRow}>
        <View style={styles.icon}>
          <Icon icon={icon} color={color} size={22} />
        </View>
        <AppText variant="title" style={styles.title}>
          {title}
          <AppText variant="title" color="geometryAccent">
            {amount}
          </AppText>
        </AppText>
      </View>
      <AppText color="textSecondary">{message}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: 6 },
  titleRow: { flexDirection: 'row', gap: 10 },
  icon: { paddingTop: 3 },
  title: { flex: 1 },
});

import { memo } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { SectionHeader } from '../../components/layout/SectionHeader';
import { MAX_CONTENT_WIDTH } from '../../components/theme/metrics';
import { useIsLargeText } from '../../components/theme/useIsLargeText';
import type { TemplateGroupId } from '../../services/templates/template';
import { TEMPLATES } from '../../services/templates/templateRegistry';
import { TemplateTile } from './TemplateTile';

interface Group {
  value: TemplateGroupId;
  label: string;
  detail: string;
}

export const TEMPLATE_GROUPS: Group[] = [
  { value: 'dipoles', label: 'Dipoles', detail: 'Simple to build' },
  { value: 'beams', label: 'Beams', detail: 'Gain in one direction' },
  { value: 'verticals', label: 'Verticals', detail: 'All-round coverage' },
  { value: 'loops', label: 'Loops', detail: 'Single loops and quad beams' },
  { value: 'microwave', label: 'Microwave', detail: 'Satellites and Wi-Fi' },
];

const COLUMN_GAP = 10;
const PREFERRED_COLUMN_WIDTH = 190;

interface TemplateGroupProps {
  group: Group;
  onSelect: (templateId: string) => void;
}

export const TemplateGroup = memo(function TemplateGroup({ group, onSelect }: TemplateGroupProps) {
  const contentWidth = Math.min(useWindowDimensions().width, MAX_CONTENT_WIDTH);
  const columnWidth = PREFERRED_COLUMN_WIDTH * (useIsLargeText() ? 2 : 1);
  const columnCount = Math.max(Math.round(contentWidth / columnWidth), 1);
  return (
    <View style={styles.group}>
      <SectionHeader title={group.label} detail={group.detail} />
      <View style={styles.grid}>
        {TEMPLATES.filter(template => template.groupId === group.value).map(template => (
          <View key={template.id} style={[styles.cell, { width: `${100 / columnCount}%` }]}>
            <TemplateTile template={template} onPress={() => onSelect(template.id)} />
          </View>
        ))}
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  group: { gap: 8, paddingTop: 18 },
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: 13, marginHorizontal: -COLUMN_GAP / 2 },
  cell: { paddingHorizontal: COLUMN_GAP / 2 },
});

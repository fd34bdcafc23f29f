import { useCallback, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { ChipGroup } from '../../components/controls/ChipGroup';
import { ActionBar } from '../../components/layout/ActionBar';
import { ContentPanel } from '../../components/layout/ContentPanel';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { SCREEN_GUTTER } from '../../components/theme/metrics';
import type { ScreenProps } from '../routes';
import { TEMPLATE_GROUPS, TemplateGroup } from './TemplateGroup';
import { useGroupScrolling } from './useGroupScrolling';

export function TemplatePickerScreen({ navigation }: ScreenProps<'TemplatePicker'>): ReactElement {
  const { scrollViewRef, currentGroupId, setGroupOffset, scrollToGroup, handleScroll } =
    useGroupScrolling();
  const openForm = useCallback(
    (templateId: string) => navigation.navigate('ParametricForm', { templateId }),
    [navigation],
  );
  return (
    <Screen>
      <ScreenHeader title="Choose a template" onBack={navigation.goBack} />
      <ContentPanel style={styles.panel}>
        <ScrollView
          ref={scrollViewRef}
          onScroll={handleScroll}
          scrollEventThrottle={32}
          contentContainerStyle={styles.list}
        >
          {TEMPLATE_GROUPS.map(group => (
            <View
              key={group.value}
              onLayout={event => setGroupOffset(group.value, event.nativeEvent.layout.y)}
            >
              <TemplateGroup group={group} onSelect={openForm} />
            </View>
          ))}
        </ScrollView>
      </ContentPanel>
      <ActionBar hasDivider>
        <View style={styles.chips}>
          <ChipGroup
            label="Template groups"
            options={TEMPLATE_GROUPS}
            value={currentGroupId}
            onChange={scrollToGroup}
          />
        </View>
      </ActionBar>
    </Screen>
  );
}

const styles = StyleSheet.create({
  panel: { marginTop: 4 },
  list: { paddingHorizontal: SCREEN_GUTTER, paddingBottom: 20 },
  chips: { flex: 1 },
});

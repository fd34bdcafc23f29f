import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../controls/IconButton';
import { useIsNarrow } from '../theme/fontScale';
import { Icon } from '../theme/Icon';
import { CONTROL_GAP, HEIGHTS, RADII } from '../theme/metrics';
import { useControlBackground } from '../theme/surface';
import { BaseInput } from './BaseInput';

interface SearchFieldProps {
  value: string;
  onChangeText: (text: string) => void;
  placeholder: string;
}

/** Takes the spare width of its row. */
export function SearchField(inputProps: SearchFieldProps): ReactElement {
  const backgroundColor = useControlBackground();
  const isNarrow = useIsNarrow();
  return (
    <View style={[styles.field, { backgroundColor }]}>
      <Icon icon={Search} color="textSecondary" />
      <BaseInput
        role="searchbox"
        aria-label="Search"
        autoCapitalize="none"
        enterKeyHint="search"
        {...inputProps}
        placeholder={isNarrow ? 'Search' : inputProps.placeholder}
      />
      {inputProps.value !== '' && (
        <IconButton
          icon={X}
          label="Clear"
          color="textSecondary"
          onPress={() => inputProps.onChangeText('')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    flex: 1,
    minHeight: HEIGHTS.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: CONTROL_GAP,
    paddingLeft: 14,
    paddingRight: 4,
    borderRadius: RADII.button,
  },
});

import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../theme/AppText';
import { FontScaleLimit } from '../theme/FontScaleLimit';

export interface TitleBlockProps {
  title: string;
  subtitle?: ReactNode;
}

/** The heading of a screen or sheet. It takes the spare width of its row. */
export function TitleBlock({ title, subtitle }: TitleBlockProps): ReactElement {
  return (
    <View style={styles.block}>
      <FontScaleLimit>
        <AppText role="heading" variant="headline" numberOfLines={1}>
          {title}
        </AppText>
        {Boolean(subtitle) && (
          <AppText variant="caption" color="textSecondary" numberOfLines={2}>
            {subtitle}
          </AppText>
        )}
      </FontScaleLimit>
    </View>
  );
}

const styles = StyleSheet.create({ block: { flex: 1 } });

import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ContentPanel } from '../../components/layout/ContentPanel';
import { IconTile } from '../../components/layout/IconTile';
import { ScrollArea } from '../../components/layout/ScrollArea';
import { AppText } from '../../components/theme/AppText';

const TONES = {
  info: { color: 'text', tint: 'controlBackground' },
  danger: { color: 'danger', tint: 'dangerTint' },
} as const;

interface MessagePanelProps {
  tone: keyof typeof TONES;
  icon: LucideIcon;
  title: string;
  message: string;
}

export function MessagePanel({ tone, icon, title, message }: MessagePanelProps): ReactElement {
  return (
    <ContentPanel fitsContent>
      <ScrollArea contentStyle={styles.content}>
        <IconTile icon={icon} {...TONES[tone]} />
        <View role={tone === 'danger' ? 'alert' : 'status'} aria-live="polite" style={styles.text}>
          <AppText role="heading" variant="title">
            {title}
          </AppText>
          <AppText variant="bodyLarge" color="textSecondary">
            {message}
          </AppText>
        </View>
      </ScrollArea>
    </ContentPanel>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: 24, paddingBottom: 24 },
  text: { gap: 6 },
});

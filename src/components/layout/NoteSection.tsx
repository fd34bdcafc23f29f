import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../theme/AppText';
import { useFontScale } from '../theme/fontScale';
import { Icon } from '../theme/Icon';
import { Section } from './Section';

export interface Note {
  icon?: LucideIcon;
  title: string;
  text: string;
}

/** A Section of titled paragraphs. */
export function NoteSection({ title, notes }: { title: string; notes: Note[] }): ReactElement {
  const fontScale = useFontScale();
  return (
    <Section title={title}>
      <View style={styles.notes}>
        {notes.map(note => (
          <View key={note.title} accessible style={styles.note}>
            {note.icon && <Icon icon={note.icon} size={20 * fontScale} color="textSecondary" />}
            <View style={styles.text}>
              <AppText weight="medium">{note.title}</AppText>
              <AppText color="textSecondary">{note.text}</AppText>
            </View>
          </View>
        ))}
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  notes: { gap: 16, paddingTop: 16, paddingBottom: 8 },
  note: { flexDirection: 'row', gap: 14 },
  text: { flex: 1, gap: 2 },
});

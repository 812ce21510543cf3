import { removeNote } from '@tracker/core/library/actions/notes';
import { findCurrentNote } from '@tracker/core/library/pause-note';
import { listNotes } from '@tracker/core/library/selectors';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';
import { useLibraryAction } from '../../data/hooks/use-library-action.ts';
import { useLibrary } from '../../data/hooks/use-library.ts';
import { useFormatters } from '../../i18n/use-formatters.ts';
import { Card } from '../../ui/Card.tsx';
import { IconButton } from '../../ui/IconButton.tsx';
import { Section } from '../../ui/Section.tsx';
import { Text } from '../../ui/Text.tsx';
import { SPACING } from '../../ui/theme.ts';
import { useDescribeNote } from './use-describe-note.ts';

interface NotesSectionProps {
  seriesId: string;
  /** True while the banner shows the current note. */
  omitsCurrentNote: boolean;
}

export function NotesSection({ seriesId, omitsCurrentNote }: NotesSectionProps) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const describeNote = useDescribeNote();
  const runAction = useLibraryAction();
  const allNotes = useLibrary(useShallow((state) => listNotes(state, seriesId)));
  const currentNote = useLibrary((state) => findCurrentNote(state, seriesId));
  const notes = omitsCurrentNote ? allNotes.filter((note) => note !== currentNote) : allNotes;
  if (notes.length === 0) return null;
  return (
    <Section title={t('series.notes.title')}>
      {notes.map((note) => (
        <Card key={note.id} style={styles.note}>
          <View style={styles.content}>
            <Text variant="caption" color="textMuted">
              {describeNote(note)}
            </Text>
            {note.text !== '' && <Text selectable>{note.text}</Text>}
          </View>
          <IconButton
            icon={Trash}
            label={t('series.notes.delete', { date: formatDate(note.createdAt) })}
            onPress={() =>
              void runAction(removeNote(note.id), { undoMessage: t('series.notes.deleted') })
            }
            style={styles.deleteButton}
          />
        </Card>
      ))}
    </Section>
  );
}

const styles = StyleSheet.create({
  note: { flexDirection: 'row', alignItems: 'flex-start' },
  content: { flex: 1, gap: SPACING.xs },
  deleteButton: { margin: -SPACING.md },
});

import { dismissNote } from '@tracker/core/library/actions/notes';
import { findCurrentNote } from '@tracker/core/library/pause-note';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import { useTranslation } from 'react-i18next';
import { useLibraryAction } from '../../data/hooks/use-library-action.ts';
import { useLibrary } from '../../data/hooks/use-library.ts';
import { Notice } from '../../ui/Notice.tsx';
import { Text } from '../../ui/Text.tsx';
import { useDescribeNote } from './use-describe-note.ts';

interface PauseNoteBannerProps {
  seriesId: string;
  isDismissible: boolean;
}

export function PauseNoteBanner({ seriesId, isDismissible }: PauseNoteBannerProps) {
  const { t } = useTranslation();
  const describeNote = useDescribeNote();
  const runAction = useLibraryAction();
  const note = useLibrary((state) => findCurrentNote(state, seriesId));
  if (!note) return null;
  return (
    <Notice
      icon={NotebookPen}
      tone="accent"
      title={t('series.pause.bannerTitle')}
      message={describeNote(note)}
      onDismiss={isDismissible ? () => void runAction(dismissNote(note.id)) : undefined}
    >
      {note.text !== '' && <Text selectable>{note.text}</Text>}
    </Notice>
  );
}

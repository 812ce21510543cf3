import type { ReadingStatus } from '@tracker/core/sync/values';
import BookOpen from 'lucide-react-native/icons/book-open';
import Bookmark from 'lucide-react-native/icons/bookmark';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import CircleX from 'lucide-react-native/icons/circle-x';
import type { IconComponent } from '../../ui/Icon.tsx';

export const STATUS_ICONS: Record<ReadingStatus, IconComponent> = {
  reading: BookOpen,
  on_hold: CirclePause,
  plan: Bookmark,
  completed: CircleCheck,
  dropped: CircleX,
};

import type { Title } from '@tracker/core/cosmetics/titles';
import Backpack from 'lucide-react-native/icons/backpack';
import BookCheck from 'lucide-react-native/icons/book-check';
import Castle from 'lucide-react-native/icons/castle';
import Crown from 'lucide-react-native/icons/crown';
import Eye from 'lucide-react-native/icons/eye';
import Feather from 'lucide-react-native/icons/feather';
import Flag from 'lucide-react-native/icons/flag';
import Flame from 'lucide-react-native/icons/flame';
import Footprints from 'lucide-react-native/icons/footprints';
import Hourglass from 'lucide-react-native/icons/hourglass';
import MoonStar from 'lucide-react-native/icons/moon-star';
import Mountain from 'lucide-react-native/icons/mountain';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import Shield from 'lucide-react-native/icons/shield';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Swords from 'lucide-react-native/icons/swords';
import ThumbsUp from 'lucide-react-native/icons/thumbs-up';
import Zap from 'lucide-react-native/icons/zap';
import type { IconComponent } from '../../ui/Icon.tsx';

/** Text and icons on a tier colour, in both colour schemes. */
export const ON_TIER_COLOR = '#17141A';

export const TIER_COLORS: Record<Title['tier'], { light: string; base: string }> = {
  0: { light: '#FFD9B8', base: '#E39A62' },
  1: { light: '#BDF5D6', base: '#4CC793' },
  2: { light: '#BFE6FF', base: '#58AEF5' },
  3: { light: '#E6D0FF', base: '#B085F7' },
  4: { light: '#FFF0AE', base: '#F5B730' },
};

export const TITLE_ICONS: Record<Title['id'], IconComponent> = {
  awakened: Eye,
  'one-more-chapter': MoonStar,
  'cliffhanger-survivor': Mountain,
  'tower-climber': Castle,
  'iron-thumb': ThumbsUp,
  's-rank-reader': Zap,
  'scroll-sovereign': Crown,
  'heavenly-demon': Flame,
  'first-clear': Flag,
  'epilogue-hunter': BookCheck,
  'boss-slayer': Swords,
  regressor: Hourglass,
  'ascended-immortal': Feather,
  'outer-disciple': Footprints,
  'inventory-full': Backpack,
  'guild-master': Shield,
  'imperial-archivist': ScrollText,
  constellation: Sparkles,
};

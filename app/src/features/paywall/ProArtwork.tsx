import Crown from 'lucide-react-native/icons/crown';
import { Seal } from '../../ui/Seal.tsx';

export function ProArtwork() {
  return <Seal size={72} icon={Crown} />;
}

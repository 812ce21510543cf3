import { Screen } from '../../ui/Screen.tsx';

// SCAFFOLD
export function BannersScreen() {
  return <Screen title="Banners">{null}</Screen>;
}

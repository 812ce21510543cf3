import { Screen } from '../../ui/Screen.tsx';

// SCAFFOLD
export function SeriesDetailScreen() {
  return <Screen title="SeriesDetail">{null}</Screen>;
}

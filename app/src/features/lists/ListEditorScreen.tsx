import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import ListX from 'lucide-react-native/icons/list-x';
import { useTranslation } from 'react-i18next';
import { useLibrary } from '../../data/hooks/use-library.ts';
import type { RootStackParamList } from '../../navigation/routes.ts';
import { EmptyState } from '../../ui/EmptyState.tsx';
import { Screen } from '../../ui/Screen.tsx';
import { ListEditor } from './ListEditor.tsx';

type ListEditorScreenProps = NativeStackScreenProps<RootStackParamList, 'ListEditor'>;

export function ListEditorScreen({ route }: ListEditorScreenProps) {
  const { t } = useTranslation();
  const list = useLibrary((state) => state.lists.get(route.params.listId));
  if (list && !list.removed) return <ListEditor key={list.id} list={list} />;
  return (
    <Screen title={t('lists.editorTitle')}>
      <EmptyState
        icon={ListX}
        title={t('lists.missing.title')}
        message={t('lists.missing.message')}
      />
    </Screen>
  );
}

import type { LibraryAction } from '@tracker/core/library/edit';
import { TEXT_LIMITS } from '@tracker/core/limits';
import { createList, updateListDetails } from '@tracker/core/lists/actions';
import {
  parseListDetails,
  pickChangedDetails,
  type ListDetails,
} from '@tracker/core/lists/list-details';
import type { List } from '@tracker/core/sync/records';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useRuntime } from '../../data/hooks/use-runtime.ts';
import { useSheetAction } from '../../data/hooks/use-sheet-action.ts';
import { FormSheet } from '../../ui/FormSheet.tsx';
import { SaveFooter } from '../../ui/SaveFooter.tsx';
import { TextField } from '../../ui/TextField.tsx';

interface ListFormSheetProps {
  title: string;
  submitLabel: string;
  initialDetails: ListDetails;
  createAction: (details: ListDetails) => LibraryAction;
  onCommit?: () => void;
  onClose: () => void;
}

function ListFormSheet({
  title,
  submitLabel,
  initialDetails,
  createAction,
  onCommit,
  onClose,
}: ListFormSheetProps) {
  const { t } = useTranslation();
  const [name, setName] = useState(initialDetails.name);
  const [description, setDescription] = useState(initialDetails.description);
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const { submitAction, saveError } = useSheetAction(onClose);
  const { details, errors } = parseListDetails({ name, description });

  function submitForm(): void {
    setWasSubmitted(true);
    if (errors.name || errors.description) return;
    void submitAction(createAction(details), { onCommit });
  }

  const nameErrors = {
    empty: wasSubmitted ? t('lists.form.nameRequired') : null,
    too_long: t('common.tooLong', { max: TEXT_LIMITS.listName }),
  };
  return (
    <FormSheet
      title={title}
      hasUnsavedInput={name !== initialDetails.name || description !== initialDetails.description}
      onClose={onClose}
      footer={<SaveFooter saveLabel={submitLabel} error={saveError} onSave={submitForm} />}
    >
      <TextField
        label={t('lists.form.name')}
        placeholder={t('lists.form.namePlaceholder')}
        value={name}
        onChangeText={setName}
        onSubmitEditing={submitForm}
        maxCharacters={TEXT_LIMITS.listName}
        error={errors.name && nameErrors[errors.name]}
        enterKeyHint="done"
        autoFocus
      />
      <TextField
        label={t('lists.form.description')}
        placeholder={t('lists.form.descriptionPlaceholder')}
        value={description}
        onChangeText={setDescription}
        maxCharacters={TEXT_LIMITS.listDescription}
        error={errors.description && t('common.tooLong', { max: TEXT_LIMITS.listDescription })}
        multiline
      />
    </FormSheet>
  );
}

interface NewListSheetProps {
  seriesIds?: string[];
  onCreate?: (listId: string) => void;
  onClose: () => void;
}

export function NewListSheet({ seriesIds, onCreate, onClose }: NewListSheetProps) {
  const { t } = useTranslation();
  const [listId] = useState(useRuntime().services.createId);
  return (
    <ListFormSheet
      title={t('lists.newList')}
      submitLabel={t('lists.form.create')}
      initialDetails={{ name: '', description: '' }}
      createAction={(details) => createList(listId, details, seriesIds)}
      onCommit={() => onCreate?.(listId)}
      onClose={onClose}
    />
  );
}

export function EditListSheet({ list, onClose }: { list: List; onClose: () => void }) {
  const { t } = useTranslation();
  const [initialDetails] = useState<ListDetails>(list);
  return (
    <ListFormSheet
      title={t('lists.form.editTitle')}
      submitLabel={t('common.save')}
      initialDetails={initialDetails}
      createAction={(details) =>
        updateListDetails(list.id, pickChangedDetails(initialDetails, details))
      }
      onClose={onClose}
    />
  );
}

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
import { useLibraryAction, type ActionOutcome } from '../../data/hooks/use-library-action.ts';
import { useRuntime } from '../../data/hooks/use-runtime.ts';
import { Button } from '../../ui/Button.tsx';
import { FormSheet } from '../../ui/FormSheet.tsx';
import { Text } from '../../ui/Text.tsx';
import { TextField } from '../../ui/TextField.tsx';

interface ListFormSheetProps {
  title: string;
  submitLabel: string;
  initialDetails: ListDetails;
  onSubmit: (details: ListDetails) => Promise<ActionOutcome>;
  onClose: () => void;
}

function ListFormSheet({
  title,
  submitLabel,
  initialDetails,
  onSubmit,
  onClose,
}: ListFormSheetProps) {
  const { t } = useTranslation();
  const [name, setName] = useState(initialDetails.name);
  const [description, setDescription] = useState(initialDetails.description);
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const [hasSaveFailed, setHasSaveFailed] = useState(false);
  const { details, errors } = parseListDetails({ name, description });

  async function submitForm(): Promise<void> {
    setWasSubmitted(true);
    if (errors.name || errors.description) return;
    if ((await onSubmit(details)) === 'failed') setHasSaveFailed(true);
    else onClose();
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
      footer={<Button label={submitLabel} onPress={() => void submitForm()} />}
    >
      <TextField
        label={t('lists.form.name')}
        placeholder={t('lists.form.namePlaceholder')}
        value={name}
        onChangeText={setName}
        onSubmitEditing={() => void submitForm()}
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
      {hasSaveFailed && (
        <Text variant="caption" color="danger" role="alert">
          {t('common.saveFailed')}
        </Text>
      )}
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
  const runAction = useLibraryAction();
  // One id for the life of the sheet, so that a double tap creates one list.
  const [listId] = useState(useRuntime().services.createId);
  return (
    <ListFormSheet
      title={t('lists.newList')}
      submitLabel={t('lists.form.create')}
      initialDetails={{ name: '', description: '' }}
      onSubmit={(details) =>
        runAction(createList(listId, details, seriesIds), { onCommit: () => onCreate?.(listId) })
      }
      onClose={onClose}
    />
  );
}

export function EditListSheet({ list, onClose }: { list: List; onClose: () => void }) {
  const { t } = useTranslation();
  const runAction = useLibraryAction();
  const [initialDetails] = useState<ListDetails>(list);
  return (
    <ListFormSheet
      title={t('lists.form.editTitle')}
      submitLabel={t('common.save')}
      initialDetails={initialDetails}
      onSubmit={(details) =>
        runAction(updateListDetails(list.id, pickChangedDetails(initialDetails, details)))
      }
      onClose={onClose}
    />
  );
}

import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '../../../shared/i18n';
import { UserFacingError } from '../../../shared/lib/errors';
import { requestConfirmation } from '../../../shared/stores/dialogStore';
import { showErrorToast } from '../../../shared/stores/toastStore';
import { useDeleteChildProfile, useSaveChildProfile } from '../queries/childProfileQueries';

const EMPTY_DRAFT = { name: '', birthDate: null };

/** Holds the state of ChildProfileSheet. */
export function useChildProfileForm() {
  const { t } = useTranslation('childProfiles');
  const [isOpen, setIsOpen] = useState(false);
  const [draft, setDraft] = useState(EMPTY_DRAFT);
  const [errorMessages, setErrorMessages] = useState({});

  function closeForm() {
    setIsOpen(false);
  }

  function showSaveError(error) {
    if (error instanceof UserFacingError) setErrorMessages({ name: getErrorMessage(error) });
    else showErrorToast(error);
  }

  const saveMutation = useSaveChildProfile({ onSuccess: closeForm, onError: showSaveError });
  const deleteMutation = useDeleteChildProfile({ onSuccess: closeForm });

  /** Edits `childProfile`, or a new one. A new profile's input survives closing the sheet. */
  function openForm(childProfile) {
    const hasUnsavedProfile = !draft.id && !saveMutation.isSuccess;
    setDraft(childProfile ?? (hasUnsavedProfile ? draft : EMPTY_DRAFT));
    saveMutation.reset();
    setErrorMessages({});
    setIsOpen(true);
  }

  function updateDraft(changes) {
    setDraft((previousDraft) => ({ ...previousDraft, ...changes }));
    setErrorMessages({});
  }

  function saveDraft() {
    if (draft.birthDate) saveMutation.mutate(draft);
    else setErrorMessages({ birthDate: t('birthDateRequired') });
  }

  async function removeProfile() {
    const isConfirmed = await requestConfirmation({
      title: t('removeTitle'),
      message: t('removeMessage'),
      confirmLabel: t('remove'),
      isDestructive: true,
    });
    if (isConfirmed) deleteMutation.mutate(draft.id);
  }

  return {
    isOpen,
    // The closing sheet can still be pressed, which would save a new profile twice.
    canSave: isOpen && !saveMutation.isPending,
    draft,
    errorMessages,
    openForm,
    closeForm,
    updateDraft,
    saveDraft,
    removeProfile,
  };
}

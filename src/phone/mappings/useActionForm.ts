import { useState } from 'react';

import { findCatalogAction } from '../../core/actions/actionCatalog';
import type { CatalogAction } from '../../core/actions/catalog/catalogAction';
import type { MappingData, ServiceAction } from '../../core/model/actionMapping';
import {
  createDraft,
  EMPTY_DRAFT,
  isSameDraft,
  parseDraft,
  type ActionDraft,
  type ParsedDraft,
} from './actionDraft';

export interface ActionForm extends ParsedDraft {
  draft: ActionDraft;
  /** The catalog entry that the draft matches; null for a custom service or an invalid draft. */
  catalogAction: CatalogAction | null;
  isDirty: boolean;
  /** Whether the service and JSON fields replace the typed controls. */
  isTextMode: boolean;
  /** False until the first submission, so that unfinished typing shows no error. */
  areErrorsVisible: boolean;
  /** Null selects a custom service, which starts from the current draft. */
  selectAction(action: CatalogAction | null): void;
  setData(data: MappingData): void;
  editText(patch: Partial<ActionDraft>): void;
  toggleTextMode(): void;
  /** Calls onValid with the action, or makes the errors visible. */
  submitForm(onValid: (action: ServiceAction) => void): void;
}

export function useActionForm(
  catalogActions: CatalogAction[],
  savedAction: ServiceAction | undefined,
): ActionForm {
  const savedDraft = savedAction ? createDraft(savedAction) : EMPTY_DRAFT;
  const [draft, setDraft] = useState(savedDraft);
  const [isTextModeRequested, setIsTextModeRequested] = useState(false);
  const [areErrorsVisible, setAreErrorsVisible] = useState(false);

  const parsedDraft = parseDraft(draft);
  const { action } = parsedDraft;
  const catalogAction = (action && findCatalogAction(catalogActions, action)) ?? null;
  const isTextMode = isTextModeRequested || !catalogAction;
  const hasBlankControl =
    !isTextMode &&
    catalogAction.parameters.some(({ dataKey }) => String(action?.data[dataKey]).trim() === '');

  return {
    ...parsedDraft,
    draft,
    catalogAction,
    isDirty: !isSameDraft(draft, savedDraft),
    isTextMode,
    areErrorsVisible,
    selectAction(selectedAction) {
      if (selectedAction && selectedAction.id !== catalogAction?.id)
        setDraft(createDraft(selectedAction));
      setIsTextModeRequested(selectedAction === null);
      setAreErrorsVisible(false);
    },
    setData: (data) => setDraft(createDraft({ service: draft.serviceText, data })),
    editText(patch) {
      setDraft({ ...draft, ...patch });
      // Keeps the fields mounted when the text comes to match a catalog action.
      setIsTextModeRequested(true);
    },
    toggleTextMode: () => setIsTextModeRequested(!isTextMode),
    submitForm(onValid) {
      if (action && !hasBlankControl) onValid(action);
      else setAreErrorsVisible(true);
    },
  };
}

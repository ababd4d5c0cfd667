import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useDefectDraftStore } from '../../stores/defectDraftStore';
import { type DefectContent, type DefectDevice, pickDefectDevice } from '../../utils/defects';
import { useQueueEntries, useQueueState } from '../queue/useQueue';

export type InitialDefectDraft = { id: string; content: DefectContent };

/**
 * Selects what the form opens: the draft or rejected entry `defectId`, or else the draft of `device`.
 * Returns undefined until that is known, and null if `defectId` cannot be edited.
 */
export function useInitialDefectDraft(
  defectId: string | undefined,
  device: DefectDevice | undefined,
): InitialDefectDraft | null | undefined {
  const { drafts, isLoaded: areDraftsLoaded } = useDefectDraftStore();
  const entries = useQueueEntries('createDefect');
  const isQueueLoaded = useQueueState((state) => state.isLoaded);
  const [newDefectId] = useState(randomUUID);
  // Kept in state, because saving and submitting change the stores from which it was selected.
  const [selectedDraft, setSelectedDraft] = useState<InitialDefectDraft | null>();

  function selectById(id: string): InitialDefectDraft | null {
    const draft = drafts.find((candidate) => candidate.id === id);
    const entry = entries.find((candidate) => candidate.id === id);
    if (!entry) return draft ?? null;
    if (!entry.rejection) return null;

    const { payload, attachments } = entry;
    return (
      draft ?? {
        id,
        content: { device: payload.device, description: payload.description, attachments },
      }
    );
  }

  function selectByDevice(defectDevice: DefectDevice): InitialDefectDraft {
    const draft = drafts.find(
      ({ id, content }) =>
        content.device.id === defectDevice.id && !entries.some((entry) => entry.id === id),
    );
    const blankContent = {
      device: pickDefectDevice(defectDevice),
      description: '',
      attachments: [],
    };
    return draft ?? { id: newDefectId, content: blankContent };
  }

  if (selectedDraft === undefined && areDraftsLoaded && isQueueLoaded) {
    if (defectId !== undefined) setSelectedDraft(selectById(defectId));
    else if (device) setSelectedDraft(selectByDevice(device));
  }
  return selectedDraft;
}

import { useState } from 'react';

import { MAX_IMPORT_BYTES } from '../domain/limits';
import type {
  DateOrder,
  ImportFile,
  ImportRefusal,
  ImportSummary,
  ProgressCallback,
} from '../domain/transfer/types';
import { StoreError } from '../services/store/types';
import type { FileReadFailure, PickedFile } from '../services/types';
import { applyImport, previewImport, type ImportPreview } from '../state/importThunks';
import { getSaveFailureCode, messageShown } from '../state/noticesSlice';
import { loadUserData } from '../state/storageThunks';
import { useAppDispatch } from './redux';
import { useLongTask } from './useLongTask';
import { useServices } from './useServices';

export type FileRefusal = ImportRefusal | { code: FileReadFailure | 'read_failed' };

export type ImportStep =
  | Exclude<ImportPreview, { status: 'refused' }>
  | { status: 'refused'; refusal: FileRefusal }
  | { status: 'done'; summary: ImportSummary };

export type ImportFlow = {
  /** Null until a file has been chosen. */
  step: ImportStep | null;
  filename: string | undefined;
  progress: number | null;
  chooseFile: () => void;
  chooseDateOrder: (dateOrder: DateOrder) => void;
  confirmImport: (file: ImportFile, summary: ImportSummary) => void;
  closeFile: () => void;
};

export function useImportFlow(): ImportFlow {
  const dispatch = useAppDispatch();
  const { filePicker } = useServices();
  const { progress, runLongTask } = useLongTask();
  const [pickedFile, setPickedFile] = useState<PickedFile | null>(null);
  const [step, setStep] = useState<ImportStep | null>(null);

  async function previewFile(
    file: PickedFile,
    dateOrder: DateOrder | undefined,
    onProgress: ProgressCallback,
  ): Promise<void> {
    setPickedFile(file);
    setStep(
      'failure' in file
        ? { status: 'refused', refusal: { code: file.failure } }
        : await dispatch(previewImport(file.text, dateOrder, onProgress)),
    );
  }

  function closeFile(): void {
    setStep(null);
    setPickedFile(null);
  }

  async function pickAndPreview(onProgress: ProgressCallback): Promise<void> {
    try {
      const file = await filePicker.pickTextFile(MAX_IMPORT_BYTES);
      if (file) {
        await previewFile(file, undefined, onProgress);
      }
    } catch {
      setPickedFile(null);
      setStep({ status: 'refused', refusal: { code: 'read_failed' } });
    }
  }

  async function reportWriteFailure(error: unknown): Promise<void> {
    if (error instanceof StoreError && error.code === 'unreadable') {
      // Reloading makes the screen name the keys that became unreadable since the start.
      await dispatch(loadUserData());
      closeFile();
    }
    dispatch(messageShown(getSaveFailureCode(error)));
  }

  return {
    step,
    filename: pickedFile?.name,
    progress,
    chooseFile: () => runLongTask(pickAndPreview),
    chooseDateOrder: dateOrder =>
      pickedFile && runLongTask(onProgress => previewFile(pickedFile, dateOrder, onProgress)),
    confirmImport: (file, summary) =>
      runLongTask(onProgress =>
        dispatch(applyImport(file, onProgress)).then(
          () => setStep({ status: 'done', summary }),
          reportWriteFailure,
        ),
      ),
    closeFile,
  };
}

import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useDependencies } from '@/contexts/DependenciesContext';
import type { PickedFile } from '@/device/PickerResult';
import { LIMITS } from '@/domain/limits';
import { useActionMenu } from '@/hooks/useActionMenu';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { storeAttachment } from '@/services/files/storeAttachment';
import { draftActions } from '@/store/orderDraftSlice';
import { useAppDispatch, useDraftField } from '@/store/storeHooks';

interface AttachmentPicker {
  /** Asks for photos or a file, and adds the choice to the draft. */
  chooseSource: () => void;
  isRunning: boolean;
  /** Why files of the last attempt were not added. */
  refusalMessages: string[];
  isPermissionDenied: boolean;
  clearMessages: () => void;
}

export function useAttachmentPicker(): AttachmentPicker {
  const { t } = useTranslation();
  const dependencies = useDependencies();
  const dispatch = useAppDispatch();
  const showActionMenu = useActionMenu();
  const remainingCount = LIMITS.attachmentCount - useDraftField('attachments').length;
  const [refusalMessages, setRefusalMessages] = useState<string[]>([]);
  const [isPermissionDenied, setIsPermissionDenied] = useState(false);
  const tooManyMessage = t('orderFiles.attachments.tooMany', { maxCount: LIMITS.attachmentCount });

  async function attachFiles(files: PickedFile[]): Promise<void> {
    // Some Android pickers ignore the selection limit.
    const messages: string[] = files.length > remainingCount ? [tooManyMessage] : [];

    for (const file of files.slice(0, remainingCount)) {
      const result = await storeAttachment(dependencies, file);
      if (result === 'tooLarge') {
        messages.push(
          t('orderFiles.attachments.tooLarge', { name: file.name, maxMegabytes: LIMITS.attachmentMegabytes }),
        );
      } else {
        dispatch(draftActions.addAttachment(result));
      }
    }
    setRefusalMessages(messages);
  }

  const pickPhotos = useAsyncAction(t('orderFiles.attachments.failed'), async () => {
    const result = await dependencies.imagePicker.pickImages(remainingCount);
    setIsPermissionDenied(result.status === 'denied');
    await attachFiles(result.status === 'picked' ? result.value : []);
  });

  const pickFile = useAsyncAction(t('orderFiles.attachments.failed'), async () => {
    const file = await dependencies.documentPicker.pickDocument();
    await attachFiles(file ? [file] : []);
  });

  function clearMessages(): void {
    setRefusalMessages([]);
    setIsPermissionDenied(false);
  }

  function chooseSource(): void {
    clearMessages();
    if (remainingCount <= 0) {
      setRefusalMessages([tooManyMessage]);
      return;
    }

    showActionMenu(t('orderFiles.attachments.add'), [
      { label: t('orderFiles.attachments.choosePhotos'), onSelect: pickPhotos.run },
      { label: t('orderFiles.attachments.chooseFile'), onSelect: pickFile.run },
    ]);
  }

  return {
    chooseSource,
    isRunning: pickPhotos.isRunning || pickFile.isRunning,
    refusalMessages,
    isPermissionDenied,
    clearMessages,
  };
}

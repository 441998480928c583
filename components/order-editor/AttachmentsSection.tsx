import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AttachmentList } from '@/components/attachments/AttachmentList';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { PermissionNotice } from '@/components/ui/PermissionNotice';
import { Section } from '@/components/ui/Section';
import { TextButton } from '@/components/ui/TextButton';
import { LIMITS } from '@/domain/limits';
import { draftActions } from '@/store/orderDraftSlice';
import { useAppDispatch, useDraftField } from '@/store/storeHooks';

import { useAttachmentPicker } from './useAttachmentPicker';

export function AttachmentsSection(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const attachments = useDraftField('attachments');
  const { chooseSource, isRunning, refusalMessages, isPermissionDenied, clearMessages } = useAttachmentPicker();
  const hasAttachments = attachments.length > 0;
  const addLabel = t('orderFiles.attachments.add');

  // The notices come first, because the section's title can be the last thing on the screen.
  return (
    <>
      {isPermissionDenied && (
        <PermissionNotice message={t('orderFiles.attachments.denied')} onSettingsOpened={clearMessages} />
      )}
      {refusalMessages.length > 0 && <Notice isError message={refusalMessages.join('\n')} onDismiss={clearMessages} />}
      <Section
        title={t('orderFiles.attachments.titleWithCount', {
          attachmentCount: attachments.length,
          maxCount: LIMITS.attachmentCount,
        })}
        action={
          hasAttachments && (
            <TextButton
              label={t('common.add')}
              accessibilityLabel={addLabel}
              isLoading={isRunning}
              onPress={chooseSource}
            />
          )
        }
      >
        {hasAttachments ? (
          <AttachmentList
            attachments={attachments}
            onRemove={(attachmentId) => dispatch(draftActions.removeAttachment(attachmentId))}
          />
        ) : (
          <Card>
            <ListRow
              icon="paperclip"
              title={addLabel}
              subtitle={t('orderFiles.attachments.hint', { maxMegabytes: LIMITS.attachmentMegabytes })}
              isLoading={isRunning}
              onPress={chooseSource}
            />
          </Card>
        )}
      </Section>
    </>
  );
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar } from '@/components/ui/Avatar';
import { IconButton } from '@/components/ui/IconButton';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { useDependencies } from '@/contexts/DependenciesContext';
import { type Attachment, isImageAttachment } from '@/domain/attachment';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useFileSizeFormatter } from '@/hooks/useFileSizeFormatter';
import { useMissingFileUris } from '@/hooks/useMissingFileUris';

interface AttachmentListProps {
  attachments: Attachment[];
  onRemove?: (attachmentId: string) => void;
}

export function AttachmentList({ attachments, onRemove }: AttachmentListProps): ReactElement {
  const missingUris = useMissingFileUris(attachments.map((attachment) => attachment.fileUri));

  return (
    <ListGroup>
      {attachments.map((attachment) => (
        <AttachmentRow
          key={attachment.id}
          attachment={attachment}
          isMissing={missingUris.includes(attachment.fileUri)}
          onRemove={onRemove}
        />
      ))}
    </ListGroup>
  );
}

interface AttachmentRowProps extends Pick<AttachmentListProps, 'onRemove'> {
  attachment: Attachment;
  isMissing: boolean;
}

function AttachmentRow({ attachment, isMissing, onRemove }: AttachmentRowProps): ReactElement {
  const { t } = useTranslation();
  const { fileStore, fileViewer } = useDependencies();
  const formatFileSize = useFileSizeFormatter();
  const { id, name, mimeType, sizeBytes } = attachment;
  const uri = fileStore.getDocumentUri(attachment.fileUri);

  const open = useAsyncAction(t('orderFiles.attachments.noViewer'), () => fileViewer.openFile({ uri, mimeType }));
  const removeButton = onRemove && (
    <IconButton icon="x" label={t('orderFiles.attachments.remove', { name })} onPress={() => onRemove(id)} />
  );

  if (isMissing) {
    return <ListRow icon="alert-triangle" title={name} subtitle={t('orderFiles.missing')} action={removeButton} />;
  }

  return (
    <ListRow
      icon={isImageAttachment(attachment) ? undefined : 'paperclip'}
      leading={<Avatar name={name} imageUri={uri} size="tile" />}
      title={name}
      subtitle={formatFileSize(sizeBytes)}
      action={removeButton}
      onPress={open.run}
    />
  );
}

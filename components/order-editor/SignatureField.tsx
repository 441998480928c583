import { Image } from 'expo-image';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { TextButton } from '@/components/ui/TextButton';
import { useDependencies } from '@/contexts/DependenciesContext';
import type { StoredFileUri } from '@/domain/storedFile';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useMissingFileUris } from '@/hooks/useMissingFileUris';
import { copySignature } from '@/services/files/signatureFiles';
import { useGetLastSignatureQuery } from '@/store/fileApi';
import { draftActions } from '@/store/orderDraftSlice';
import { useAppDispatch, useDraftField } from '@/store/storeHooks';

export function SignatureField(): ReactElement {
  const signatureUri = useDraftField('signatureUri');
  return signatureUri ? <SignatureCard signatureUri={signatureUri} /> : <SignatureOptions />;
}

function SignatureOptions(): ReactElement {
  const { t } = useTranslation();
  const dependencies = useDependencies();
  const dispatch = useAppDispatch();
  const { currentData: lastSignatureUri } = useGetLastSignatureQuery(useDraftField('businessId'));

  const reuse = useAsyncAction(t('errors.saveFailed'), async (sourceUri: StoredFileUri) => {
    dispatch(draftActions.updateDraft({ signatureUri: await copySignature(dependencies, sourceUri) }));
  });

  return (
    <ListGroup>
      <ListRow icon="pen-tool" title={t('orderFiles.signature.add')} onPress={openSignaturePad} />
      {lastSignatureUri ? (
        <ListRow
          icon="rotate-ccw"
          title={t('orderFiles.signature.useLast')}
          trailing={null}
          isLoading={reuse.isRunning}
          onPress={() => reuse.run(lastSignatureUri)}
        />
      ) : null}
    </ListGroup>
  );
}

function SignatureCard({ signatureUri }: { signatureUri: StoredFileUri }): ReactElement {
  const { t } = useTranslation();
  const { fileStore } = useDependencies();
  const dispatch = useAppDispatch();
  const isMissing = useMissingFileUris([signatureUri]).includes(signatureUri);

  return (
    <Card className="flex-row items-center gap-1 p-2">
      <View className="mr-2 flex-1 rounded-input bg-paper p-2">
        {isMissing ? (
          <AppText variant="caption" color="inkMuted">
            {t('orderFiles.missing')}
          </AppText>
        ) : (
          <Image
            source={fileStore.getDocumentUri(signatureUri)}
            accessibilityLabel={t('orderFiles.signature.title')}
            contentFit="contain"
            contentPosition="left"
            style={{ height: 44 }}
          />
        )}
      </View>
      <TextButton label={t('orderFiles.signature.signAgain')} onPress={openSignaturePad} />
      <IconButton
        icon="x"
        label={t('orderFiles.signature.remove')}
        onPress={() => dispatch(draftActions.updateDraft({ signatureUri: null }))}
      />
    </Card>
  );
}

function openSignaturePad(): void {
  router.navigate('/signature');
}

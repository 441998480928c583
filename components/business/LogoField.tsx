import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Avatar } from '@/components/ui/Avatar';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { PermissionNotice } from '@/components/ui/PermissionNotice';
import { Spinner } from '@/components/ui/Spinner';
import { useDependencies } from '@/contexts/DependenciesContext';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { pickLogo } from '@/services/business/pickLogo';

interface LogoFieldProps {
  imageUri: string | null;
  /** Receives the URI of a temporary file, or null when the logo is removed. */
  onChange: (pickedLogoUri: string | null) => void;
}

export function LogoField({ imageUri, onChange }: LogoFieldProps): ReactElement {
  const { t } = useTranslation();
  const dependencies = useDependencies();
  const [isPermissionDenied, setIsPermissionDenied] = useState(false);
  const label = imageUri ? t('business.logo.change') : t('business.logo.add');

  const pick = useAsyncAction(t('business.logo.failed'), async () => {
    const result = await pickLogo(dependencies);
    setIsPermissionDenied(result.status === 'denied');
    if (result.status === 'picked') {
      onChange(result.value);
    }
  });

  return (
    <>
      <View className="flex-row items-center">
        <Pressable
          role="button"
          aria-label={label}
          onPress={() => pick.run()}
          className="flex-1 flex-row items-center gap-3 active:opacity-70"
        >
          {imageUri && !pick.isRunning ? (
            <Avatar name="" imageUri={imageUri} size="large" />
          ) : (
            <View className="size-16 items-center justify-center rounded-card border border-dashed border-actionText bg-accentSubtle">
              {pick.isRunning ? <Spinner /> : <Icon name="image" size={24} />}
            </View>
          )}
          <View className="flex-1">
            <AppText variant="label">{label}</AppText>
            <AppText variant="caption" color="foregroundMuted">
              {t('business.logo.hint')}
            </AppText>
          </View>
        </Pressable>
        {imageUri ? (
          <IconButton icon="trash-2" label={t('business.logo.remove')} onPress={() => onChange(null)} />
        ) : null}
      </View>
      {isPermissionDenied && (
        <PermissionNotice message={t('business.logo.denied')} onSettingsOpened={() => setIsPermissionDenied(false)} />
      )}
    </>
  );
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';

const FACTS = [
  { name: 'local', icon: 'smartphone' },
  { name: 'complete', icon: 'archive' },
  { name: 'unencrypted', icon: 'unlock' },
] as const;

export function BackupFacts(): ReactElement {
  const { t } = useTranslation();

  return (
    <Card className="gap-4 p-4">
      {FACTS.map(({ name, icon }) => (
        <View key={name} accessible className="flex-row gap-3">
          <IconTile icon={icon} />
          <View className="flex-1">
            <AppText variant="label">{t(`backup.facts.${name}.title`)}</AppText>
            <AppText variant="caption" color="foregroundMuted">
              {t(`backup.facts.${name}.message`)}
            </AppText>
          </View>
        </View>
      ))}
    </Card>
  );
}

import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { ListGroup } from '@/components/ui/ListGroup';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { TextButton } from '@/components/ui/TextButton';

const INITIAL_ENTRY_COUNT = 5;
const ENTRY_COUNT_INCREMENT = 20;

interface RankingEntry {
  id: string;
  name: string;
  value: string;
  fraction: number;
  caption: ReactNode;
  onPress?: () => void;
}

export function RankingList({ entries }: { entries: RankingEntry[] }): ReactElement {
  const { t } = useTranslation();
  const [visibleCount, setVisibleCount] = useState(INITIAL_ENTRY_COUNT);

  return (
    <ListGroup>
      {entries.slice(0, visibleCount).map((entry) =>
        entry.onPress ? (
          <Pressable key={entry.id} role="button" onPress={entry.onPress} className="active:bg-surfaceVariant">
            <RankingRow entry={entry} />
          </Pressable>
        ) : (
          <RankingRow key={entry.id} entry={entry} />
        ),
      )}
      {entries.length > visibleCount && (
        <TextButton
          label={t('common.showMore')}
          onPress={() => setVisibleCount(visibleCount + ENTRY_COUNT_INCREMENT)}
          className="bg-surfaceVariant"
        />
      )}
    </ListGroup>
  );
}

function RankingRow({ entry: { name, value, fraction, caption } }: { entry: RankingEntry }): ReactElement {
  return (
    <View className="gap-1.5 px-4 py-3">
      <View className="flex-row flex-wrap justify-between gap-x-3">
        <AppText variant="label" numberOfLines={2} className="shrink grow basis-32">
          {name}
        </AppText>
        <AppText variant="label" className="shrink">
          {value}
        </AppText>
      </View>
      <ProgressBar fraction={fraction} />
      <AppText variant="caption" color="foregroundMuted">
        {caption}
      </AppText>
    </View>
  );
}

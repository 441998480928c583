import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import type { ConfirmationAnswer, ConfirmationRequest } from '@/contexts/ConfirmationContext';
import { useAndroidBack } from '@/hooks/useAndroidBack';

import { AppText } from './AppText';
import { Button } from './Button';
import { Icon } from './Icon';

interface DialogProps {
  request: ConfirmationRequest;
  onAnswer: (answer: ConfirmationAnswer) => void;
}

/** An overlay instead of a native modal: iOS can drop a picker that opens while a native modal closes. */
export function Dialog({ request, onAnswer }: DialogProps): ReactElement {
  useAndroidBack(true, () => onAnswer('dismissed'));

  return (
    <Animated.View entering={FadeIn.duration(150)} style={StyleSheet.absoluteFill}>
      <View className="flex-1 justify-center p-5">
        <Pressable
          accessible={false}
          tabIndex={-1}
          onPress={() => onAnswer('dismissed')}
          className="absolute inset-0 bg-scrim"
        />
        <View
          role="alertdialog"
          aria-label={request.title}
          className="items-center gap-2 rounded-sheet border border-dialogBorder bg-dialog p-6"
        >
          <View className="mb-1 size-11 items-center justify-center rounded-full bg-accent">
            <Icon name={request.icon} color="onAccent" />
          </View>
          <AppText
            role="heading"
            variant="heading"
            color="accent"
            numberOfLines={4}
            className="self-stretch text-center"
          >
            {request.title}
          </AppText>
          <AppText color="onDialog" className="self-stretch text-center">
            {request.message}
          </AppText>
          <View className="mt-3 flex-row flex-wrap gap-3 self-stretch">
            <DialogButtons request={request} onAnswer={onAnswer} />
          </View>
        </View>
      </View>
    </Animated.View>
  );
}

function DialogButtons({
  request: { confirmLabel, declineLabel, isDestructive },
  onAnswer,
}: DialogProps): ReactElement {
  const confirmProps = { label: confirmLabel, onPress: () => onAnswer('confirmed'), className: 'grow' };
  if (!declineLabel) {
    return <Button {...confirmProps} />;
  }

  const declineProps = { label: declineLabel, onPress: () => onAnswer('declined'), className: 'grow' };
  return isDestructive ? (
    <>
      <Button {...confirmProps} variant="dialogDanger" />
      <Button {...declineProps} />
    </>
  ) : (
    <>
      <Button {...declineProps} variant="dialogOutline" />
      <Button {...confirmProps} />
    </>
  );
}

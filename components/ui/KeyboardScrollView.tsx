import type { ReactElement } from 'react';
import type { ScrollViewProps } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

/** The height of an action bar with a summary, plus room for the field's error. */
const FOCUSED_FIELD_CLEARANCE = 160;

/** Keeps the focused field above the keyboard and the action bar. Lists pass it as `renderScrollComponent`. */
export function KeyboardScrollView(props: ScrollViewProps): ReactElement<ScrollViewProps> {
  return (
    <KeyboardAwareScrollView
      {...props}
      // The default mode wraps the scroll view, and a reorderable list would attach its gesture to the wrapper.
      mode="layout"
      bottomOffset={FOCUSED_FIELD_CLEARANCE}
      keyboardShouldPersistTaps="handled"
    />
  );
}

import { useState } from 'react';
import { Platform, TextInput } from 'react-native';
import { themedStyles, TOUCH_SIZE, type, useColors } from '@/theme';

/** A text field without a frame. With `multiline` it grows with its text. */
export function BareInput({ label, variant = 'body', style, onEnter, ...props }) {
  const styles = useStyles();
  // Phones grow a field by themselves; a browser's textarea has to be told.
  const [height, setHeight] = useState(0);
  const growing = Platform.OS === 'web' && props.multiline;
  // The web has no `submitBehavior`, so there Enter is caught as a key.
  function submitOnEnter(event) {
    const { key, shiftKey, isComposing } = event.nativeEvent;
    if (key !== 'Enter' || shiftKey || isComposing) return;
    event.preventDefault();
    onEnter();
  }
  const submitting =
    Platform.OS === 'web'
      ? { onKeyPress: submitOnEnter }
      : { onSubmitEditing: onEnter, submitBehavior: 'submit', returnKeyType: 'done' };
  return (
    <TextInput
      aria-label={label}
      placeholderTextColor={useColors().muted}
      style={[styles.input, type[variant], growing && props.value && { height }, style]}
      {...(growing && {
        rows: 1,
        onContentSizeChange: (event) => setHeight(event.nativeEvent.contentSize.height),
      })}
      {...(onEnter && submitting)}
      {...props}
    />
  );
}

const useStyles = themedStyles((colors) => ({
  input: {
    minHeight: TOUCH_SIZE,
    paddingVertical: 10,
    paddingHorizontal: 0,
    color: colors.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));

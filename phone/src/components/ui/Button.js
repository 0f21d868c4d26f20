import { StyleSheet } from 'react-native';
import { Button as PaperButton } from 'react-native-paper';
import { TOUCH_SIZE, useColors } from '@/theme';
import { oncePerDoubleTap } from './doubleTaps';

/** `mode` is `contained`, `outlined` or `text`. While `busy` it shows a spinner and takes no press. */
export function Button({
  mode = 'contained',
  danger = false,
  busy = false,
  onPress,
  style,
  ...props
}) {
  const colors = useColors();
  const isFilled = mode === 'contained';
  const accent = danger ? colors.errorText : colors.link;
  return (
    <PaperButton
      mode={mode}
      loading={busy}
      onPress={oncePerDoubleTap(() => busy || onPress())}
      buttonColor={isFilled && danger ? colors.errorText : undefined}
      textColor={isFilled ? undefined : accent}
      style={[styles.button, mode === 'outlined' && { borderColor: accent }, style]}
      contentStyle={styles.content}
      labelStyle={styles.label}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  button: { borderRadius: TOUCH_SIZE / 2 },
  content: { minHeight: TOUCH_SIZE },
  label: { fontSize: 15, fontWeight: '600', letterSpacing: 0, marginHorizontal: 18 },
});

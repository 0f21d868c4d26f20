import { Pressable } from 'react-native';
import { themedStyles } from '@/theme';
import { oncePerDoubleTap } from './doubleTaps';

/** Anything that can be tapped. It shows the press, and is a button unless `role` says otherwise. */
export function Touchable({ label, role = 'button', style, onPress, ...props }) {
  const styles = useStyles();
  // A browser presses only buttons with the space bar, though people expect it of these roles too.
  const pressOnSpace = (event) => {
    if (event.key !== ' ') return;
    event.preventDefault();
    onPress();
  };
  return (
    <Pressable
      role={role}
      aria-label={label}
      onPress={oncePerDoubleTap(onPress)}
      onKeyDown={role === 'button' || props.disabled ? undefined : pressOnSpace}
      style={({ pressed }) => [style, pressed && styles.pressed]}
      {...props}
    />
  );
}

const useStyles = themedStyles((colors) => ({
  pressed: { backgroundColor: colors.pressed },
}));

import { Pressable } from 'react-native';
import { themedStyles } from '@/theme';

/** Anything that can be tapped. It shows the press, and is a button unless `role` says otherwise. */
export function Touchable({ label, role = 'button', style, ...props }) {
  const styles = useStyles();
  // A browser presses only buttons with the space bar, though people expect it of these roles too.
  const pressOnSpace = (event) => {
    if (event.key !== ' ') return;
    event.preventDefault();
    props.onPress();
  };
  return (
    <Pressable
      role={role}
      aria-label={label}
      onKeyDown={role === 'button' || props.disabled ? undefined : pressOnSpace}
      style={({ pressed }) => [style, pressed && styles.pressed]}
      {...props}
    />
  );
}

const useStyles = themedStyles((colors) => ({
  pressed: { backgroundColor: colors.pressed },
}));

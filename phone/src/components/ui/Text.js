import { Text as NativeText } from 'react-native';
import { themedStyles, type } from '@/theme';

const HEADINGS = ['greeting', 'title', 'heading'];

/** `variant` names a type token and `tone` a colour token. */
export function Text({ variant = 'body', tone, style, ...props }) {
  const styles = useStyles();
  const color = styles[`${tone ?? (variant === 'meta' ? 'muted' : 'text')}Tone`];
  const role = HEADINGS.includes(variant) ? 'heading' : undefined;
  return <NativeText role={role} style={[styles[variant], color, style]} {...props} />;
}

const useStyles = themedStyles((colors) => ({
  ...type,
  ...Object.fromEntries(Object.entries(colors).map(([name, color]) => [`${name}Tone`, { color }])),
}));

import { StyleSheet, Text as NativeText } from 'react-native';
import { themedStyles, type } from '@/theme';

const HEADINGS = ['greeting', 'title', 'heading'];

export const useToneStyle = (tone) => useTones()[tone];

/** `variant` names a type token and `tone` a colour token. */
export function Text({ variant = 'body', tone, style, ...props }) {
  const color = useToneStyle(tone ?? (variant === 'meta' ? 'muted' : 'text'));
  const role = HEADINGS.includes(variant) ? 'heading' : undefined;
  return <NativeText role={role} style={[variants[variant], color, style]} {...props} />;
}

const variants = StyleSheet.create(type);

const useTones = themedStyles((colors) =>
  Object.fromEntries(Object.entries(colors).map(([name, color]) => [name, { color }])),
);

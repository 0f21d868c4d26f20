import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { useColors } from '@/theme';

/** Decoration only: the control around it carries the name. */
export function Icon({ name, tone = 'muted', size = 22 }) {
  const color = useColors()[tone];
  return (
    <MaterialCommunityIcons
      aria-hidden
      name={name}
      size={size}
      color={color}
      style={{ width: size }}
    />
  );
}

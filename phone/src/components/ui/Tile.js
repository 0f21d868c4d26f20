import { View } from 'react-native';
import { radius, themedStyles } from '@/theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** A figure with its caption. Tiles share a Row. */
export function Tile({ icon, tone = 'primary', figure, caption, onPress }) {
  const styles = useStyles();
  const Surface = onPress ? Touchable : View;
  return (
    <Surface style={styles.tile} {...(onPress && { onPress, label: `${figure} ${caption}` })}>
      <Icon name={icon} tone={tone} size={24} />
      <Text variant="title" role={undefined}>
        {figure}
      </Text>
      <Text variant="meta" numberOfLines={2}>
        {caption}
      </Text>
    </Surface>
  );
}

const useStyles = themedStyles((colors) => ({
  tile: {
    flex: 1,
    alignSelf: 'stretch',
    gap: 2,
    padding: 14,
    borderRadius: radius.tile,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.tile,
  },
}));

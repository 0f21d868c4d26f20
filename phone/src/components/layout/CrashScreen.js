import { View } from 'react-native';
import { useColors } from '@/theme';
import { EmptyState } from '../ui/EmptyState';
import { TextLink } from '../ui/TextLink';

/** What the router shows if a screen throws, in place of a blank page. */
export function CrashScreen({ error, retry }) {
  return (
    <View style={{ flex: 1, justifyContent: 'center', backgroundColor: useColors().page }}>
      <EmptyState
        icon="alert-circle-outline"
        title="Something went wrong"
        text={`Your saved work is safe. ${error.message}`}
      >
        <TextLink onPress={retry}>Try again</TextLink>
      </EmptyState>
    </View>
  );
}

import { router } from 'expo-router';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { Page } from './Page';

export function NotFoundScreen() {
  return (
    <Page>
      <EmptyState icon="map-marker-question-outline" title="There is no such page">
        <Button onPress={() => router.replace('/')}>Go to Today</Button>
      </EmptyState>
    </Page>
  );
}

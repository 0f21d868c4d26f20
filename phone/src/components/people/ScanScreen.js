import { Redirect, router } from 'expo-router';
import { lazy, Suspense } from 'react';
import { useActive, useCan, useProjectScope } from '@/sync/hooks';
import { reporting } from '@/sync/perform';
import { Header } from '../layout/Header';
import { Page } from '../layout/Page';
import { Loading } from '../ui/EmptyState';
import { openSheet } from '../ui/sheet';
import { ContactForm } from './ContactForm';

const CardCamera = lazy(() => import('./CardCamera'));

export function ScanScreen() {
  const { cards } = useActive();
  const scope = useProjectScope();
  if (!useCan('people.edit')) return <Redirect href="/people" />;

  function confirm(card) {
    async function onSaved(id) {
      if (card) await cards.add(scope.id, id, card.base64);
      router.replace(`/contact/${id}`);
      await cards.sendAll();
    }
    openSheet(<ContactForm card={card} onSaved={(id) => reporting(onSaved(id))} />);
  }
  return (
    <Page header={<Header title="Scan a card" />}>
      <Suspense fallback={<Loading text="Starting the camera…" />}>
        <CardCamera onCard={confirm} onManual={() => confirm(undefined)} />
      </Suspense>
    </Page>
  );
}

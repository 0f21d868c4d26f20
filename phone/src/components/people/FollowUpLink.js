import { Redirect, useLocalSearchParams } from 'expo-router';
import { useRecord } from '@/sync/hooks';
import { MissingRecord } from '../layout/MissingRecord';

/** Where a reminder leads: the follow-up, on its contact's page. */
export function FollowUpLink() {
  const followUp = useRecord('followUp', useLocalSearchParams().id);
  return followUp ? (
    <Redirect href={`/contact/${followUp.contactId}`} />
  ) : (
    <MissingRecord noun="follow-up" />
  );
}

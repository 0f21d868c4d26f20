import {
  addDays,
  countOf,
  dayProgress,
  durationText,
  loadOf,
  myTasksToday,
  planWrite,
  tasksByComingDay,
  updateWrite,
} from '@startup-workspace/domain';
import { StyleSheet } from 'react-native';
import { useCalendar, useHour } from '@/device/clock';
import { useCan, useProjectScope } from '@/sync/hooks';
import { perform } from '@/sync/perform';
import { changeWords } from '../score/ScoreRing';
import { Notice } from '../ui/Notice';
import { Text } from '../ui/Text';
import { TextLink } from '../ui/TextLink';
import { useDayFacts } from './useDay';

const WRAP_UP_HOUR = 17;
const TITLES_NAMED = 3;

const scoreWords = (change) =>
  change ? `, score ${changeWords(change.total).replace('no change', 'unchanged')}` : '';

function AllClear({ done, change }) {
  const tomorrow = addDays(useCalendar().today, 1);
  const canEdit = useCan('work.edit');
  const tasks = tasksByComingDay(useDayFacts(tomorrow), [tomorrow]).get(tomorrow);
  const ifNothingAhead =
    done === 0 && canEdit
      ? 'Capture a task, or plan your day from your backlog.'
      : 'Nothing is waiting for tomorrow yet.';
  const titles = tasks.slice(0, TITLES_NAMED).map(({ title }) => title);
  const more = tasks.length > TITLES_NAMED ? ` and ${tasks.length - TITLES_NAMED} more` : '';
  return (
    <Notice
      kind="success"
      text={done > 0 ? `That’s the day: ${done} done${scoreWords(change)}` : 'Nothing is due today'}
      style={styles.notice}
    >
      <Text variant="meta">
        {tasks.length > 0
          ? `Tomorrow, ${durationText(loadOf(tasks).minutes)}: ${titles.join(', ')}${more}.`
          : ifNothingAhead}
      </Text>
    </Notice>
  );
}

function WrapUp({ sections, userId, done, left, change }) {
  const scope = useProjectScope();
  const tomorrow = addDays(useCalendar().today, 1);
  function moveTheRest() {
    const writes = [
      ...myTasksToday(sections).map(({ id }) => planWrite(userId, id, tomorrow)),
      ...sections.followUps.map(({ id }) =>
        updateWrite('followUp', id, { snoozedUntil: tomorrow }),
      ),
    ];
    perform(scope, writes, `Moved ${countOf(left, 'item')} to tomorrow. Deadlines are unchanged.`);
  }
  return (
    <Notice
      icon="weather-night"
      text={done > 0 ? `Wrap up: ${done} done${scoreWords(change)}` : 'Time to wrap up the day?'}
      style={styles.notice}
      after={
        <TextLink tone="onSelected" label={`Move ${left} to tomorrow`} onPress={moveTheRest}>
          {`Move ${left} to\ntomorrow`}
        </TextLink>
      }
    />
  );
}

/** A finished day, or in the evening the offer to finish it. */
export function DayNotice({ sections, userId, change }) {
  const isEvening = useHour() >= WRAP_UP_HOUR;
  const canEdit = useCan('work.edit');
  const { done, left } = dayProgress(sections);
  if (left === 0) return <AllClear done={done} change={change} />;
  return isEvening && canEdit ? (
    <WrapUp sections={sections} userId={userId} done={done} left={left} change={change} />
  ) : null;
}

const styles = StyleSheet.create({ notice: { marginTop: 12 } });

import { setMorningReminder } from '@/reminders/morningReminder';
import { allowNotifications, REMINDER_LIMITATION } from '@/device/notifications';
import { timeText } from '@/device/timeText';
import { usePreference } from '@/sync/hooks';
import { reporting } from '@/sync/perform';
import { Icon } from '../ui/Icon';
import { ListItem } from '../ui/ListItem';
import { openChoice } from '../ui/menus';
import { showToast } from '../ui/toast';

const HOURS = [6, 7, 8, 9, 10];

const hourText = (hour) => timeText(new Date(2000, 0, 1, hour));

export function MorningReminder() {
  const [hour, setHour] = usePreference('morningHour', null);
  async function choose(next) {
    if (next !== null && !(await allowNotifications())) {
      showToast('Notifications are turned off for this app, so no reminder can come.');
      return;
    }
    await setMorningReminder(next);
    setHour(next);
  }
  const open = () =>
    openChoice({
      title: 'Remind me to plan the day',
      detail: REMINDER_LIMITATION,
      options: [
        { value: null, title: 'Off' },
        ...HOURS.map((value) => ({ value, title: hourText(value) })),
      ],
      value: hour,
      onChoose: (next) => reporting(choose(next)),
    });
  return (
    <ListItem
      icon="bell-outline"
      title="Morning reminder"
      detail={hour === null ? 'Off' : `Every day at ${hourText(hour)}`}
      after={<Icon name="chevron-right" />}
      onPress={open}
    />
  );
}

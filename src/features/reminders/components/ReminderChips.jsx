import Bell from 'lucide-react-native/icons/bell';

import { Chip } from '../../../shared/components/Chip';
import { useReminders } from '../queries/reminderQueries';

export function ReminderChips({ date, onPress }) {
  const { data: reminders = [] } = useReminders(date);
  return reminders.map(({ id, time }) => (
    <Chip key={id} icon={Bell} label={time} onPress={onPress} />
  ));
}

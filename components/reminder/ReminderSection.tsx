import { useState, type ReactNode } from 'react';

import { formatCount } from '../../domain/formatting';
import { overdueDaysSchema, parseOverdueDays } from '../../domain/overdueDaysSchema';
import { createDateAtTime, formatTimeOfDay, toTimeOfDay } from '../../domain/timeOfDay';
import { useDeviceValue } from '../../hooks/useDeviceValue';
import { useServices } from '../../hooks/useServices';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { REMINDER_FAILURE, setReminderOn } from '../../store/reminder';
import { selectSettings } from '../../store/selectors';
import { useUpdateSettingsMutation } from '../../store/settingsApi';
import { AppText } from '../ui/AppText';
import { DateTimeSheet } from '../ui/DateTimeSheet';
import { describeWriteError } from '../ui/describeWriteError';
import { InlineError } from '../ui/InlineError';
import { PromptDialog } from '../ui/PromptDialog';
import { Row } from '../ui/Row';
import { RowGroup } from '../ui/RowGroup';
import { Section } from '../ui/Section';
import { SwitchRow } from '../ui/SwitchRow';
import { ReminderFailureNotice } from './ReminderFailureNotice';

export function ReminderSection(): ReactNode {
  const dispatch = useAppDispatch();
  const { reminderScheduler } = useServices();
  const { reminderOn, reminderTime, overdueDays } = useAppSelector(selectSettings);
  const [failure] = useDeviceValue(REMINDER_FAILURE);
  const [updateSettings] = useUpdateSettingsMutation();
  const [openEditor, setOpenEditor] = useState<'time' | 'threshold' | null>(null);
  const [writeError, setWriteError] = useState<unknown>(null);

  function trackWrite(write: Promise<unknown>): Promise<void> {
    return write.then(() => setWriteError(null), setWriteError);
  }

  return (
    <Section title="Reminder">
      <RowGroup>
        <SwitchRow
          icon="notifications-outline"
          title="Daily reminder"
          isOn={reminderOn}
          onChange={(isOn) => trackWrite(dispatch(setReminderOn(reminderScheduler, isOn)))}
        />
        <Row
          icon="time-outline"
          title="Time"
          value={formatTimeOfDay(reminderTime)}
          onPress={() => setOpenEditor('time')}
        />
        <Row
          icon="hourglass-outline"
          title="Overdue after"
          value={formatCount(overdueDays, 'day')}
          onPress={() => setOpenEditor('threshold')}
        />
      </RowGroup>
      <InlineError message={describeWriteError(writeError)} />
      {failure && <ReminderFailureNotice failure={failure} />}

      {openEditor === 'time' && (
        <DateTimeSheet
          title="Remind me at"
          mode="time"
          initialValue={createDateAtTime(reminderTime)}
          onConfirm={(date) =>
            trackWrite(updateSettings({ reminderTime: toTimeOfDay(date) }).unwrap())
          }
          onClose={() => setOpenEditor(null)}
        />
      )}
      {openEditor === 'threshold' && (
        <PromptDialog
          title="Overdue after"
          label="Days"
          submitLabel="Save"
          inputMode="numeric"
          initialText={String(overdueDays)}
          schema={overdueDaysSchema}
          onSubmit={(text) => updateSettings({ overdueDays: parseOverdueDays(text) }).unwrap()}
          onClose={() => setOpenEditor(null)}
        >
          <AppText variant="caption">
            Someone is overdue once you haven’t met them for longer than this. Edit a person to give
            them an interval of their own.
          </AppText>
        </PromptDialog>
      )}
    </Section>
  );
}

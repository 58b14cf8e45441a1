import { formatWeekdayDate } from '@drying/domain/formatting';
import { WORK_ACTION_LABELS } from '@drying/domain/labels';
import type { WorkAction } from '@drying/domain/vocabulary';
import {
  EXPLANATION_ACTIONS,
  formatDuration,
  formatWorkQuantity,
  isExplanationAction,
  TASK_ACTIONS,
} from '@drying/domain/work-log';
import type { JobRecords, Row as TableRow } from '@drying/protocol/tables';
import { router } from 'expo-router';
import MessageSquarePlus from 'lucide-react-native/icons/message-square-plus';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { ActionMenu } from '../../ui/action-menu';
import { Button } from '../../ui/button';
import { Row } from '../../ui/layout';
import { ListGroup, ListRow } from '../../ui/list';
import { Section } from '../../ui/section';
import { Text } from '../../ui/text';
import { WORK_ACTION_ICONS } from './work-actions';
import type { WorkEntryDraft } from './work-entry-form';
import { WorkEntrySheet } from './work-entry-sheet';

interface Menu {
  title: string;
  actions: readonly WorkAction[];
}

const TASK_MENU: Menu = { title: 'What was done?', actions: TASK_ACTIONS };
const EXPLANATION_MENU: Menu = { title: 'What needs a reason?', actions: EXPLANATION_ACTIONS };

function describeEntry({ chambers }: JobRecords, entry: TableRow<'work_entries'>): string {
  return [
    entry.explained_date && formatWeekdayDate(entry.explained_date),
    chambers.length > 1 && chambers.find(({ id }) => id === entry.chamber_id)?.name,
    entry.note,
  ]
    .filter(Boolean)
    .join(' · ');
}

interface WorkLogSectionProps {
  records: JobRecords;
  visit: TableRow<'visits'>;
}

/** A visit's time on site, notes, tasks and explanations. */
export function WorkLogSection({ records, visit }: WorkLogSectionProps): ReactElement {
  const [menu, setMenu] = useState<Menu | null>(null);
  const [draft, setDraft] = useState<WorkEntryDraft | null>(null);
  const entries = records.work_entries.filter(({ visit_id }) => visit_id === visit.id);
  const minutes = visit.minutes_on_site;

  return (
    <Section title="Work log">
      <ListGroup>
        <ListRow
          icon={NotebookPen}
          title={minutes === null ? 'Time on site and notes' : `${formatDuration(minutes)} on site`}
          subtitle={visit.notes || 'No notes yet'}
          onPress={() => router.push(`/jobs/${visit.job_id}/visits/${visit.id}/work-log`)}
        />
        {entries.map((entry) => (
          <ListRow
            key={entry.id}
            icon={WORK_ACTION_ICONS[entry.action]}
            tone={isExplanationAction(entry.action) ? 'warning' : 'primary'}
            title={WORK_ACTION_LABELS[entry.action]}
            subtitle={describeEntry(records, entry)}
            trailing={
              entry.quantity !== null && <Text variant="label">{formatWorkQuantity(entry)}</Text>
            }
            onPress={() => setDraft(entry)}
          />
        ))}
      </ListGroup>
      <Row wraps>
        <Button
          variant="tinted"
          icon={Plus}
          label="Add work"
          onPress={() => setMenu(TASK_MENU)}
          style={{ flexGrow: 1 }}
        />
        <Button
          variant="tinted"
          icon={MessageSquarePlus}
          label="Add a reason"
          onPress={() => setMenu(EXPLANATION_MENU)}
          style={{ flexGrow: 1 }}
        />
      </Row>
      {menu && (
        <ActionMenu
          title={menu.title}
          onClose={() => setMenu(null)}
          actions={menu.actions.map((action) => ({
            icon: WORK_ACTION_ICONS[action],
            label: WORK_ACTION_LABELS[action],
            onPress: () => setDraft({ action }),
          }))}
        />
      )}
      {draft && (
        <WorkEntrySheet
          records={records}
          visit={visit}
          draft={draft}
          onClose={() => setDraft(null)}
        />
      )}
    </Section>
  );
}

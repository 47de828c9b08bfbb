import type { AuditEntry } from '@lanyard/core/api/audit';
import { AUDIT_FIELDS, AUDIT_TOPICS, sayChange, topicOf, type AuditTopic } from '@lanyard/core/rules/audit';
import { sayInstant } from '@lanyard/core/rules/wording';
import { useState, type ReactElement } from 'react';
import type { ScreenProps } from '@/app/navigation/screens';
import type { Option } from '@/components/common/Chips';
import { ListPage } from '@/components/common/ListPage';
import { Row } from '@/components/common/Row';
import { Tabs } from '@/components/common/Tabs';
import { Text } from '@/components/common/Text';
import { Well, type Emblem } from '@/components/common/Well';
import { SearchBox } from '@/components/form/SearchBox';
import { useAuditLog } from '@/hooks/administration';
import { useIsWide } from '@/hooks/layout';

const TOPICS: Option<AuditTopic | undefined>[] = [
  { value: undefined, label: 'All' },
  ...Object.entries(AUDIT_TOPICS).map(([topic, { name }]) => ({ value: topic as AuditTopic, label: name })),
];

const EMBLEMS: Record<AuditTopic | 'other', Emblem> = {
  access: { icon: 'key', hue: 'amber' },
  managers: { icon: 'git-network', hue: 'violet' },
  money: { icon: 'card', hue: 'accent' },
  sites: { icon: 'location', hue: 'green' },
  leave: { icon: 'calendar', hue: 'teal' },
  exports: { icon: 'download', hue: 'blue' },
  other: { icon: 'create', hue: 'slate' },
};

export function AuditLogScreen({ route }: ScreenProps<'AuditLog'>): ReactElement {
  const [q, setQ] = useState('');
  const [topic, setTopic] = useState<AuditTopic>();
  return (
    <ListPage
      width="full"
      source={useAuditLog({ q, topic, subjectId: route.params?.subjectId })}
      keyOf={({ id }) => id}
      row={(entry) => <AuditRow entry={entry} />}
      top={
        <>
          <SearchBox label="Search the log" onSearch={setQ} />
          <Tabs label="Topic" options={TOPICS} value={topic} onChange={setTopic} />
        </>
      }
      empty={{
        icon: 'document-text-outline',
        title: q || topic ? 'No entries found' : 'No changes yet',
        hint: 'Every change by an administrator, and every export, is kept here for good.',
      }}
    />
  );
}

function AuditRow({ entry }: { entry: AuditEntry }): ReactElement {
  const isWide = useIsWide();
  const fieldName = AUDIT_FIELDS[entry.field];
  return (
    <Row
      leading={<Well {...EMBLEMS[topicOf(entry.field) ?? 'other']} size={40} />}
      title={entry.subject}
      lines={[`${sayInstant(entry.at)} · by ${entry.actorName ?? 'Server operator'}`]}
      columns={{ [fieldName]: sayChange(entry) }}
    >
      {!isWide && <Text>{`${fieldName}: ${sayChange(entry)}`}</Text>}
    </Row>
  );
}

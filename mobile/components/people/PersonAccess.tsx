import type { Person } from '@lanyard/core/api/people';
import { timeOf } from '@lanyard/core/rules/calendar';
import { useState, type ReactElement } from 'react';
import { useScreens } from '@/app/navigation/screens';
import { Confirm } from '@/components/common/Dialog';
import { Stack } from '@/components/common/Layout';
import { Notice } from '@/components/common/Notice';
import { Row } from '@/components/common/Row';
import { Section } from '@/components/common/Section';
import { TaskButton } from '@/components/common/TaskButton';
import { Well } from '@/components/common/Well';
import { useWrite } from '@/hooks/server';
import { useTask } from '@/hooks/task';
import { showToast } from '@/stores/toast';

/** What keeps this person out, if anything does. */
export function AccessNotice({
  person: { id, active, lockedUntil },
}: {
  person: Person;
}): ReactElement | null {
  const unlock = useWrite('unlockUser');
  const lift = useTask(() => unlock({ params: { id } }).then(() => showToast('Lockout lifted')));
  if (!active)
    return <Notice tone="neutral" message="Deactivated. They cannot sign in, and their records are kept." />;
  if (!lockedUntil) return null;
  return (
    <Stack gap={8}>
      <Notice
        tone="pending"
        icon="lock-closed"
        message={`Locked out until ${timeOf(lockedUntil)}, after too many wrong codes.`}
      />
      <TaskButton task={lift} look="plain" icon="lock-open-outline" label="Lift the lockout" />
    </Stack>
  );
}

export function PersonAccess({
  person: { id, displayName, email, active, linked },
}: {
  person: Person;
}): ReactElement {
  const screens = useScreens();
  const unlink = useWrite('unlinkUser');
  const update = useWrite('updateUser');
  const [asking, setAsking] = useState<'unlink' | 'reactivate' | null>(null);
  return (
    <Section title="Account">
      <Row
        leading={<Well icon="document-text" hue="slate" size={40} />}
        title="History"
        lines={['Who changed these details, and when']}
        onPress={() => screens.navigate('AuditLog', { subjectId: id })}
      />
      <Row
        leading={<Well icon="link" hue="blue" size={40} />}
        title={linked ? 'Unlink work account' : 'Work account not linked'}
        lines={[
          linked ? 'For when theirs was replaced, or the wrong one signed in' : 'Their next sign-in links it',
        ]}
        onPress={linked ? () => setAsking('unlink') : undefined}
      />
      {!active && (
        <Row
          leading={<Well icon="person-add" hue="green" size={40} />}
          title="Reactivate"
          lines={['Let them sign in again']}
          onPress={() => setAsking('reactivate')}
        />
      )}
      <Row
        leading={<Well icon="exit" hue="rose" size={40} />}
        title={active ? 'Deactivate' : 'Hand over'}
        lines={['Pass on their reports and leads']}
        onPress={() => screens.navigate('Leaver', { id })}
      />
      {asking === 'unlink' && (
        <Confirm
          title={`Unlink ${displayName}?`}
          message={`They are signed out everywhere. The next work account to sign in as ${email} and pass the code is linked instead.`}
          confirm="Unlink"
          danger
          onConfirm={() => unlink({ params: { id } }).then(() => showToast('Work account unlinked'))}
          onClose={() => setAsking(null)}
        />
      )}
      {asking === 'reactivate' && (
        <Confirm
          title={`Reactivate ${displayName}?`}
          message="They can sign in again, with the roles that they had."
          confirm="Reactivate"
          onConfirm={() =>
            update({ params: { id }, body: { active: true } }).then(() =>
              showToast(`${displayName} reactivated`),
            )
          }
          onClose={() => setAsking(null)}
        />
      )}
    </Section>
  );
}

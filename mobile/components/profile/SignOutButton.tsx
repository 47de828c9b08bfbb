import { sayCount } from '@lanyard/core/rules/wording';
import { useState, type ReactElement } from 'react';
import { Button, type ButtonProps } from '@/components/common/Button';
import { Confirm } from '@/components/common/Dialog';
import { signOut } from '@/services/sign-out';
import { countStoredDrafts } from '@/stores/drafts';

/** Signs out at once, unless that would lose drafts. */
export function SignOutButton({ look }: Pick<ButtonProps, 'look'>): ReactElement {
  const [unsent, setUnsent] = useState(0);

  async function ask(): Promise<void> {
    const count = await countStoredDrafts();
    if (count > 0) setUnsent(count);
    else await signOut();
  }

  return (
    <>
      <Button look={look} icon="log-out-outline" label="Sign out" onPress={ask} />
      {unsent > 0 && (
        <Confirm
          title={`Sign out and lose ${sayCount(unsent, 'draft')}?`}
          message="Signing out wipes this phone, also claim drafts that have not reached the server yet."
          confirm="Sign out"
          danger
          worksOffline
          onConfirm={signOut}
          onClose={() => setUnsent(0)}
        />
      )}
    </>
  );
}

import type { RequestDetail } from '@lanyard/core/api/requests';
import { randomUUID } from 'expo-crypto';
import type { ReactElement } from 'react';
import { useScreens } from '@/app/navigation/screens';
import { Button } from '@/components/common/Button';
import { draftOf } from '@/hooks/claims';
import { keepDraft } from '@/stores/drafts';

export function ClaimActions({ request }: { request: RequestDetail }): ReactElement | null {
  const screens = useScreens();
  if (request.targetType !== 'claim') return null;

  if (request.status === 'draft') {
    return (
      <Button
        icon="create-outline"
        label="Edit draft"
        onPress={() => screens.replace('ClaimDraft', { id: request.id })}
      />
    );
  }
  const copy = (): void => {
    const id = randomUUID();
    keepDraft({ ...draftOf(request), id });
    screens.replace('ClaimDraft', { id });
  };
  return request.status === 'rejected' ? (
    <Button look="plain" icon="copy-outline" label="Copy to a new draft" onPress={copy} />
  ) : null;
}

import { claimSummary } from '@lanyard/core/rules/kinds/claim';
import { readAmount } from '@lanyard/core/rules/money';
import type { ReactElement } from 'react';
import { useScreens } from '@/app/navigation/screens';
import { Row } from '@/components/common/Row';
import { Text } from '@/components/common/Text';
import { Well } from '@/components/common/Well';
import { StatusPill } from '@/components/requests/StatusPill';
import { useHome } from '@/hooks/home';
import type { LocalDraft } from '@/stores/drafts';

export function LocalDraftRow({ draft }: { draft: LocalDraft }): ReactElement {
  const screens = useScreens();
  const read = readAmount(draft.amount);
  const { title, when, figure } = claimSummary({
    ...draft,
    amount: 'amount' in read ? read.amount : null,
    currency: useHome().company.currency,
  });
  return (
    <Row
      leading={<Well icon="phone-portrait" hue="slate" />}
      title={title}
      lines={[when, draft.description]}
      figure={figure}
      trailing={<StatusPill status="draft" />}
      onPress={() => screens.navigate('ClaimDraft', { id: draft.id })}
    >
      <Text variant="tile" ink="pending">
        Only on this phone
      </Text>
    </Row>
  );
}

import { CLAIM_STATUSES, type Claim } from '@lanyard/core/api/claims';
import { rowOf } from '@lanyard/core/rules/approval';
import { useIsFocused } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useScreens } from '@/app/navigation/screens';
import { LocalDraftRow } from '@/components/claims/LocalDraftRow';
import { Card } from '@/components/common/Card';
import { Figure } from '@/components/common/Figure';
import { ListPage } from '@/components/common/ListPage';
import { RequestLine } from '@/components/requests/RequestLine';
import { StatusTabs } from '@/components/requests/StatusTabs';
import { useClaims, type ClaimStatus } from '@/hooks/claims';
import { useSayMoney } from '@/hooks/home';
import { useDrafts, type LocalDraft } from '@/stores/drafts';

const NONE: LocalDraft[] = [];

export function ClaimsScreen(): ReactElement {
  const screens = useScreens();
  const sayMoney = useSayMoney();
  const [status, setStatus] = useState<ClaimStatus>();
  const claims = useClaims(status);
  // Under a claim form the list would otherwise be drawn again at every keystroke.
  const showsDrafts = useIsFocused() && (status ?? 'draft') === 'draft';
  const local = useDrafts(({ drafts }) => (showsDrafts ? drafts : NONE));
  const items = [...local, ...claims.items.filter((claim) => !local.some(({ id }) => id === claim.id))];

  const serverRow = (claim: Claim): ReactElement => (
    <RequestLine
      row={rowOf(claim, '', claim.currency)}
      onPress={claim.status === 'draft' ? () => screens.navigate('ClaimDraft', { id: claim.id }) : undefined}
    />
  );
  return (
    <ListPage
      source={{ ...claims, items }}
      keyOf={({ id }) => id}
      row={(item) => ('photos' in item ? <LocalDraftRow draft={item} /> : serverRow(item))}
      header={
        <>
          <Card>
            <Figure
              large
              label="Claimed this month"
              value={claims.data ? sayMoney(claims.data.claimedThisMonth) : '–'}
            />
          </Card>
          <StatusTabs statuses={CLAIM_STATUSES} value={status} onChange={setStatus} />
        </>
      }
      empty={{
        icon: 'receipt-outline',
        title: status ? `No ${status} claims` : 'No claims yet',
        hint: 'Photograph a receipt to claim back what you spent for work.',
      }}
      create={{ label: 'New claim', onPress: () => screens.navigate('NewClaim') }}
    />
  );
}

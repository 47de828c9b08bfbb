import type { Lead } from '@lanyard/core/api/leads';
import { sayInstant } from '@lanyard/core/rules/wording';
import { useState, type ReactElement } from 'react';
import { Divider } from 'react-native-paper';
import { useGoBack, useScreens } from '@/app/navigation/screens';
import { Card } from '@/components/common/Card';
import { Confirm } from '@/components/common/Dialog';
import { FactRow } from '@/components/common/FactRow';
import { IconButton } from '@/components/common/IconButton';
import { Inline, Stack } from '@/components/common/Layout';
import { Text } from '@/components/common/Text';
import { useSayMoney } from '@/hooks/home';
import { useDeleteLead } from '@/hooks/meetings';
import { ReachButton } from './ReachButton';
import { StageChoice } from './StageChoice';

export function LeadFacts({ lead }: { lead: Lead }): ReactElement {
  const { id, company, contactName, phone, email, estValue, notes, updatedAt } = lead;
  const screens = useScreens();
  const sayMoney = useSayMoney();
  const deleteLead = useDeleteLead(useGoBack());
  const [isDeleting, setDeleting] = useState(false);

  return (
    <Card>
      <Stack gap={0}>
        <Text variant="title" role="heading" aria-level={2}>
          {company}
        </Text>
        <Inline gap={0}>
          <Stack grow>
            <Text variant="caption" ink="muted">{`Changed ${sayInstant(updatedAt)}`}</Text>
          </Stack>
          <IconButton
            icon="create-outline"
            label="Edit lead"
            onPress={() => screens.navigate('EditLead', { id })}
          />
          <IconButton icon="trash-outline" label="Delete lead" onPress={() => setDeleting(true)} />
        </Inline>
      </Stack>
      <StageChoice lead={lead} />
      <Divider />
      {estValue !== null && (
        <FactRow icon="cash-outline" label="Estimated value" value={sayMoney(estValue)} />
      )}
      <FactRow icon="person-outline" label="Contact" value={contactName} />
      {phone !== null && (
        <FactRow
          icon="keypad-outline"
          label="Phone"
          value={phone}
          trailing={<ReachButton lead={lead} by="phone" />}
        />
      )}
      {email !== null && (
        <FactRow icon="at" label="E-mail" value={email} trailing={<ReachButton lead={lead} by="email" />} />
      )}
      {notes !== '' && <FactRow icon="reader-outline" label="Notes" value={notes} />}
      {isDeleting && (
        <Confirm
          title={`Delete ${company}?`}
          message="The lead and all its meetings will be deleted. This cannot be undone."
          confirm="Delete"
          danger
          onConfirm={() => deleteLead(lead)}
          onClose={() => setDeleting(false)}
        />
      )}
    </Card>
  );
}

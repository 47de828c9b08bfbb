import type { RequestDetail } from '@lanyard/core/api/requests';
import { factsOf } from '@lanyard/core/rules/approval';
import { kindOf } from '@lanyard/core/rules/kinds';
import type { ReactElement } from 'react';
import type { ScreenProps } from '@/app/navigation/screens';
import { Stack } from '@/components/common/Layout';
import { Notice } from '@/components/common/Notice';
import { Page } from '@/components/common/Page';
import { Row } from '@/components/common/Row';
import { Section } from '@/components/common/Section';
import { Well } from '@/components/common/Well';
import { Place } from '@/components/map/Place';
import { PhotoStrip } from '@/components/photos/PhotoStrip';
import { DecisionBar } from '@/components/requests/DecisionBar';
import { Facts } from '@/components/requests/Facts';
import { Findings } from '@/components/requests/Findings';
import { HoursChart } from '@/components/requests/HoursChart';
import { KIND_LOOKS } from '@/components/requests/kinds';
import { StatusPill } from '@/components/requests/StatusPill';
import { TakeBackButton } from '@/components/requests/TakeBackButton';
import { Timeline } from '@/components/requests/Timeline';
import { nextToDecide } from '@/hooks/approvals';
import { useHome } from '@/hooks/home';
import { useRequest } from '@/hooks/requests';

/** One request of any kind, for its owner and for whoever decides it. */
export function RequestScreen({ route: { params }, navigation }: ScreenProps<'Request'>): ReactElement {
  const source = useRequest(params);
  const request = source.data;
  if (!request) return <Page source={source} />;

  async function openNext(): Promise<void> {
    const { inbox } = params;
    if (!inbox) return;
    const next = await nextToDecide(inbox);
    if (!navigation.isFocused()) return;
    if (next) navigation.replace('Request', { targetType: next.targetType, id: next.targetId, inbox });
    else navigation.goBack();
  }

  const footer = request.actions.includes('withdraw') ? (
    <TakeBackButton request={request} />
  ) : (
    <DecisionBar key={request.id} request={request} onDecided={openNext} />
  );
  return (
    <Page source={source} footer={request.actions.length > 0 && footer}>
      <Details request={request} />
    </Page>
  );
}

function Details({ request }: { request: RequestDetail }): ReactElement {
  const { user, company } = useHome();
  const kind = kindOf(request);
  const { emblem, photosAre = 'Photos', OwnerActions } = KIND_LOOKS[request.targetType];
  const { status, paidAt, requesterName, waitingFor, photoIds, timeline, evidence } = request;
  const isMine = request.userId === user.id;
  const rejection = status === 'rejected' && timeline.find(({ action }) => action === 'reject');
  const pin = kind.pin?.(request);
  const warnings = evidence?.findings.filter(({ needsLook }) => needsLook) ?? [];
  const notes = evidence?.findings.filter(({ needsLook }) => !needsLook) ?? [];

  return (
    <>
      <Stack>
        <Row
          leading={<Well {...emblem} />}
          title={kind.summary(request, company.currency).title}
          lines={[isMine ? waitingFor && `Waiting for ${waitingFor}` : `From ${requesterName}`]}
          trailing={<StatusPill status={status} paidAt={paidAt} />}
        />
        {status === 'pending' && !waitingFor && (
          <Notice
            tone="pending"
            message="Nobody can decide this yet. It will wait until your administrator names an approver."
          />
        )}
        {rejection && <Notice message={`${rejection.actorName}: “${rejection.comment}”`} icon="chatbubble" />}
        {request.paymentRunId && !paidAt && (
          <Notice tone="neutral" message="This is in a payment run, and will be marked paid with it." />
        )}
        <Findings findings={warnings} />
        {evidence?.hours && <HoursChart hours={evidence.hours} />}
        <Facts facts={factsOf(request, company.currency)} hue={emblem.hue} />
      </Stack>
      {photoIds.length > 0 && (
        <Section title={photosAre}>
          <PhotoStrip photos={photoIds.map((id) => ({ id }))} confidential={!!kind.conceal} />
        </Section>
      )}
      {notes.length > 0 && (
        <Section title="Evidence">
          <Findings findings={notes} />
        </Section>
      )}
      {isMine && OwnerActions && <OwnerActions request={request} />}
      {timeline.length > 0 && (
        <Section title="Timeline">
          <Timeline request={request} />
        </Section>
      )}
      {pin && (
        <Section title="Submitted from">
          <Place pin={pin} />
        </Section>
      )}
    </>
  );
}

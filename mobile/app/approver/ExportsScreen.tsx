import { period } from '@lanyard/core/api/exports';
import { checkExporter, checkPeriod, EXPORT_KINDS, usualPeriods } from '@lanyard/core/rules/exports';
import type { ReactElement } from 'react';
import { Notice } from '@/components/common/Notice';
import { Page } from '@/components/common/Page';
import { Section } from '@/components/common/Section';
import { ExportRow } from '@/components/exports/ExportRow';
import { PeriodFields } from '@/components/exports/PeriodFields';
import { useCheckedForm } from '@/hooks/form';
import { useHome, useToday } from '@/hooks/home';
import { useIsOnline } from '@/stores/connection';

export function ExportsScreen(): ReactElement {
  const { user } = useHome();
  const isOnline = useIsOnline();
  const form = useCheckedForm(period, usualPeriods(useToday())['Last month'], checkPeriod);
  return (
    <Page>
      {!isOnline && (
        <Notice
          tone="neutral"
          icon="cloud-offline-outline"
          message="You are offline. A file can be exported once the signal is back."
        />
      )}
      <PeriodFields form={form} />
      <Section title="Files for Excel">
        {EXPORT_KINDS.filter((kind) => !checkExporter(kind, user)).map((kind) => (
          <ExportRow key={kind} kind={kind} form={form} />
        ))}
      </Section>
    </Page>
  );
}

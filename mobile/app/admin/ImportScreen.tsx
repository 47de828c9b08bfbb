import { IMPORT_KINDS, type ImportKind } from '@lanyard/core/rules/imports';
import type { ReactElement } from 'react';
import type { ScreenProps } from '@/app/navigation/screens';
import { column } from '@/components/common/Frame';
import { Stack } from '@/components/common/Layout';
import { Tabs } from '@/components/common/Tabs';
import { HolidayPreview } from '@/components/imports/HolidayPreview';
import { ImportDone } from '@/components/imports/ImportDone';
import { ImportGuide } from '@/components/imports/ImportGuide';
import { IMPORT_LOOKS } from '@/components/imports/looks';
import { RowsPreview } from '@/components/imports/RowsPreview';
import { useFileImport } from '@/hooks/imports';

const KIND_TABS = IMPORT_KINDS.map((value) => ({ value, label: IMPORT_LOOKS[value].label }));

export function ImportScreen({ route, navigation }: ScreenProps<'Import'>): ReactElement {
  const kind = IMPORT_KINDS.find((known) => known === route.params?.kind) ?? IMPORT_KINDS[0];
  const show = (next: ImportKind): void => navigation.setParams({ kind: next });
  return (
    <Stack grow gap={0}>
      <Stack style={column()}>
        <Tabs label="What to import" options={KIND_TABS} value={kind} onChange={show} />
      </Stack>
      <ImportSteps key={kind} kind={kind} onShow={show} />
    </Stack>
  );
}

function ImportSteps({
  kind,
  onShow,
}: {
  kind: ImportKind;
  onShow: (kind: ImportKind) => void;
}): ReactElement {
  const { preview, choosing, finish } = useFileImport(kind);
  if (!preview) return <ImportGuide kind={kind} choosing={choosing} />;

  const step = { kind, choosing, ...preview };
  if (preview.report.saved) return <ImportDone {...step} onShow={onShow} />;
  const isTickable = kind === 'holidays' && preview.report.counts.refused === 0;
  return isTickable ? (
    <HolidayPreview {...step} onSaved={finish} />
  ) : (
    <RowsPreview {...step} onSaved={finish} />
  );
}

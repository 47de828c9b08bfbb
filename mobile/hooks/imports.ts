import type { ImportReport, ImportRow } from '@lanyard/core/api/imports';
import type { Day } from '@lanyard/core/rules/calendar';
import { checkImportSize, templateName, type ImportKind } from '@lanyard/core/rules/imports';
import { enforce } from '@lanyard/core/rules/refusal';
import { useState } from 'react';
import { addressOf, api } from '@/services/api';
import { device } from '@/services/device';
import type { PickedFile } from '@/services/file-picker';
import { useWrite } from './server';
import { useTask, type Task } from './task';

/** A file, and what the server made of it. */
export interface Preview {
  file: PickedFile;
  report: ImportReport;
}

interface FileImport {
  preview: Preview | null;
  /** Opens the picker. It is busy only while the picked file is being read. */
  choosing: Task;
  finish(saved: ImportReport): void;
}

export function useFileImport(kind: ImportKind): FileImport {
  const [preview, setPreview] = useState<Preview | null>(null);
  const reading = useTask(async (file: PickedFile) => {
    setPreview(null);
    enforce(checkImportSize(file.size ?? 0));
    setPreview({ file, report: await api('importFile', { params: { kind }, file: file.part }) });
  });
  const picking = useTask(async () => {
    const file = await device().pickFile();
    if (file) await reading.run(file);
  });
  return {
    preview,
    choosing: { run: picking.run, isBusy: reading.isBusy, refusal: picking.refusal ?? reading.refusal },
    finish: (report) => setPreview(preview && { ...preview, report }),
  };
}

export function useTemplate(kind: ImportKind): Task {
  return useTask(() =>
    device().saveDownload(addressOf('getImportTemplate', { params: { kind } }), templateName(kind)),
  );
}

export function useSaveFile(kind: ImportKind, file: PickedFile, onSaved: FileImport['finish']): Task {
  const save = useWrite('importFile');
  return useTask(async () =>
    onSaved(await save({ params: { kind }, query: { commit: 'true' }, file: file.part })),
  );
}

export type HolidayChoice = ImportRow & { date: Day };

interface HolidayTicks {
  choices: HolidayChoice[];
  ticked: ReadonlySet<Day>;
  setTicked(some: HolidayChoice[], isTicked: boolean): void;
  saving: Task;
}

export function useHolidayTicks({ rows }: ImportReport, onSaved: FileImport['finish']): HolidayTicks {
  const choices = rows
    .filter((row): row is HolidayChoice => row.date !== undefined)
    .sort((one, other) => (one.date < other.date ? -1 : 1));
  const [ticked, setDates] = useState(
    () =>
      new Set(
        choices.filter(({ outcome }) => outcome === 'added' || outcome === 'changed').map(({ date }) => date),
      ),
  );
  const save = useWrite('importTickedHolidays');
  const saving = useTask(async () => {
    const holidays = choices
      .filter(({ date }) => ticked.has(date))
      .map(({ date, subject }) => ({ date, name: subject }));
    onSaved(await save({ body: { holidays } }));
  });

  function setTicked(some: HolidayChoice[], isTicked: boolean): void {
    const dates = some.map(({ date }) => date);
    setDates(
      (before) =>
        new Set(isTicked ? [...before, ...dates] : [...before].filter((date) => !dates.includes(date))),
    );
  }
  return { choices, ticked, setTicked, saving };
}

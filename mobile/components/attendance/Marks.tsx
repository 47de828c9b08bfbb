import type { Attendance } from '@lanyard/core/api/attendance';
import { LONGEST_SHIFT_HOURS } from '@lanyard/core/rules/attendance';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { IconName } from '@/components/common/Icon';
import { Inline } from '@/components/common/Layout';
import { Pill } from '@/components/common/Pill';
import type { Tone } from '@/theme/palette';

interface Mark {
  isOn: (record: Partial<Attendance>) => unknown;
  label: string;
  meaning: string;
  icon: IconName;
  tone: Tone;
  /** Helps a manager to weigh the position, and would only clutter its owner's list. */
  forManager?: boolean;
}

const MARKS: Mark[] = [
  {
    isOn: ({ autoClosed, correctionId }) => autoClosed && !correctionId,
    label: 'Auto-closed',
    meaning: `There was no clock-out, so this record was closed after ${LONGEST_SHIFT_HOURS} hours.`,
    icon: 'flag',
    tone: 'pending',
  },
  {
    isOn: ({ correctionId }) => correctionId,
    label: 'Not GPS-verified',
    meaning: 'Not GPS-verified: these hours come from an approved correction.',
    icon: 'build',
    tone: 'neutral',
  },
  {
    isOn: ({ mocked }) => mocked,
    label: 'Simulated location',
    meaning: 'The phone reported that its location was simulated, so it may not be real.',
    icon: 'warning',
    tone: 'pending',
    forManager: true,
  },
  {
    isOn: ({ fromBrowser }) => fromBrowser,
    label: 'From a browser',
    meaning: 'The position came from a browser, where it is easy to fake.',
    icon: 'globe-outline',
    tone: 'neutral',
    forManager: true,
  },
  {
    isOn: ({ clockOutOffSite }) => clockOutOffSite,
    label: 'Ended off site',
    meaning: 'The clock-out was made away from the site.',
    icon: 'exit-outline',
    tone: 'neutral',
    forManager: true,
  },
];

export function marksOn(record: Partial<Attendance>): Mark[] {
  return MARKS.filter(({ isOn }) => isOn(record));
}

/** What is out of the ordinary in a record, as pills under a row's lines. */
export function Marks({
  record,
  isMine,
}: {
  record: Partial<Attendance>;
  isMine?: boolean;
}): ReactElement | null {
  const marks = marksOn(record).filter(({ forManager }) => !(isMine && forManager));
  if (marks.length === 0) return null;
  return (
    <Inline wrap gap={4} style={styles.marks}>
      {marks.map(({ label, icon, tone }) => (
        <Pill key={label} label={label} icon={icon} tone={tone} />
      ))}
    </Inline>
  );
}

const styles = StyleSheet.create({ marks: { marginTop: 4, maxWidth: '100%' } });

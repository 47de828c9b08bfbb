import { yearOf } from '@lanyard/core/rules/calendar';
import { sayDay, sayWeekday } from '@lanyard/core/rules/wording';
import type { ReactElement } from 'react';
import { Button } from '@/components/common/Button';
import { Icon } from '@/components/common/Icon';
import { Row } from '@/components/common/Row';
import { TaskButton } from '@/components/common/TaskButton';
import { Text } from '@/components/common/Text';
import { TickRow } from '@/components/common/TickRow';
import { useHolidayTicks, type HolidayChoice } from '@/hooks/imports';
import { FileSummary, type PreviewProps } from './FileSummary';
import { sayImported } from './looks';
import { PreviewList } from './PreviewList';

export function HolidayPreview(props: PreviewProps): ReactElement {
  const { choices, ticked, setTicked, saving } = useHolidayTicks(props.report, props.onSaved);
  // Latest first, since a published calendar reaches years back.
  const years = [...new Set(choices.map(({ date }) => yearOf(date)))].reverse().map((year) => {
    const data = choices.filter(({ date }) => yearOf(date) === year);
    const open = data.filter(({ outcome }) => outcome !== 'unchanged');
    const hasTicks = open.some(({ date }) => ticked.has(date));
    const aside = open.length > 0 && (
      <Button
        look="link"
        label={`${hasTicks ? 'Untick' : 'Tick'} all of ${year}`}
        onPress={() => setTicked(open, !hasTicks)}
      />
    );
    return { key: String(year), aside, data };
  });
  return (
    <PreviewList
      header={
        <FileSummary {...props}>
          <Text>Tick the days that your company takes off. Leave is not charged for them.</Text>
        </FileSummary>
      }
      groups={years}
      row={(choice) => (
        <HolidayTick
          choice={choice}
          isTicked={ticked.has(choice.date)}
          onChange={(isTicked) => setTicked([choice], isTicked)}
        />
      )}
      footer={
        <TaskButton
          label={ticked.size > 0 ? `Import ${sayImported(ticked.size, 'holidays')}` : 'Nothing is ticked'}
          icon="checkmark"
          disabled={ticked.size === 0}
          task={saving}
        />
      }
    />
  );
}

interface TickProps {
  choice: HolidayChoice;
  isTicked: boolean;
  onChange: (isTicked: boolean) => void;
}

function HolidayTick({
  choice: { date, subject, outcome, remarks },
  isTicked,
  onChange,
}: TickProps): ReactElement {
  const day = `${sayWeekday(date)}, ${sayDay(date)}`;
  if (outcome === 'unchanged') {
    return (
      <Row
        title={subject}
        leading={<Icon name="checkmark" size={26} />}
        lines={[day, 'Already a company holiday']}
      />
    );
  }
  return (
    <TickRow
      title={subject}
      lines={[day, ...remarks.map(({ message }) => message)]}
      ticked={isTicked}
      onChange={onChange}
    />
  );
}

import type { Checklist } from '@lanyard/core/api/checklist';
import { NEED_WORDS, NEEDS, type Need } from '@lanyard/core/rules/people';
import { LIMIT_NAMES } from '@lanyard/core/rules/policy';
import { sayCount, sayInstant } from '@lanyard/core/rules/wording';
import type { useScreens } from '@/app/navigation/screens';
import type { IconName } from '@/components/common/Icon';

/** One line of the checklist, with its words for either state. */
export interface Check {
  icon: IconName;
  isDone: boolean;
  done: string;
  toDo: string;
  why: string[];
  /** Left out where the fix is in the server's settings. */
  fix?: (screens: ReturnType<typeof useScreens>) => void;
}

const NEED_ICONS: Record<Need, IconName> = {
  phone: 'call',
  manager: 'git-network',
  site: 'location',
  bank: 'card',
  entitlement: 'calendar',
};

/** Nobody pays their own withdrawal. */
const FEWEST_IN_FINANCE = 2;

const CHANNELS = [
  {
    channel: 'sms',
    name: 'SMS',
    icon: 'chatbubble',
    cure: 'Nobody can get a sign-in code. Have IT check the gateway and the server’s SMS_URL setting',
  },
  {
    channel: 'mail',
    name: 'E-mail',
    icon: 'mail',
    cure: 'Have IT check the mail server and the server’s SMTP_URL setting',
  },
] as const;

function channelChecks({ deliveryFaults }: Checklist): Check[] {
  return CHANNELS.map(({ channel, name, icon, cure }) => {
    const fault = deliveryFaults.find((failing) => failing.channel === channel);
    return {
      icon,
      isDone: !fault,
      done: `${name}: no problems found`,
      toDo: `${name} is failing`,
      why: fault ? [`${sayInstant(fault.at)}: ${fault.reason}`, cure] : [],
    };
  });
}

function needCheck(need: Need, { peopleWithout, activeSites }: Checklist): Check {
  const { thing, without } = NEED_WORDS[need];
  return {
    icon: NEED_ICONS[need],
    isDone: peopleWithout[need] === 0,
    done: `Everyone has ${thing}`,
    toDo: `${sayCount(peopleWithout[need], 'person', 'people')} without ${thing}`,
    why: [without],
    fix: (screens) =>
      need === 'site' && activeSites === 0
        ? screens.navigate('NewSite')
        : screens.navigate('PeopleWithout', { need }),
  };
}

/** What has stopped working comes before what was never set up. */
export function checksOf(checklist: Checklist): Check[] {
  const { requestsWithoutApprover, unsetLimits, inFinance } = checklist;
  return [
    ...channelChecks(checklist),
    {
      icon: 'hourglass',
      isDone: requestsWithoutApprover === 0,
      done: 'Every request has an approver',
      toDo: `${sayCount(requestsWithoutApprover, 'request')} without an approver`,
      why: ['They wait until you name an approver'],
      fix: (screens) => screens.navigate('StrandedRequests'),
    },
    {
      icon: 'options',
      isDone: unsetLimits.length === 0,
      done: 'The limits are set',
      toDo: `${sayCount(unsetLimits.length, 'limit')} not set`,
      why: unsetLimits.map((limit) => LIMIT_NAMES[limit]),
      fix: (screens) => screens.navigate('Policy'),
    },
    ...NEEDS.map((need) => needCheck(need, checklist)),
    {
      icon: 'wallet',
      isDone: inFinance >= FEWEST_IN_FINANCE,
      done: `${inFinance} people are in finance`,
      toDo: inFinance ? 'Only one person in finance' : 'Nobody in finance',
      why: ['It takes two, since nobody pays their own withdrawal'],
      fix: (screens) => screens.navigate('People'),
    },
  ];
}

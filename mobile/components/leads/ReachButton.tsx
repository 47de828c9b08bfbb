import type { Lead } from '@lanyard/core/api/leads';
import { callLink, mailLink } from '@lanyard/core/rules/leads';
import type { ReactElement } from 'react';
import { Linking } from 'react-native';
import { IconButton } from '@/components/common/IconButton';
import { showToast } from '@/stores/toast';
import { usePalette } from '@/theme';

const WAYS = {
  phone: { icon: 'call-outline', verb: 'Call', link: callLink, lacking: 'This device cannot make calls' },
  email: { icon: 'mail-outline', verb: 'E-mail', link: mailLink, lacking: 'This device has no mail app' },
} as const;

/** Opens the phone or mail app on the lead's contact. It is left out when the lead has no such address. */
export function ReachButton({ lead, by }: { lead: Lead; by: keyof typeof WAYS }): ReactElement | null {
  const { accent } = usePalette();
  const { icon, verb, link, lacking } = WAYS[by];
  const address = lead[by];
  if (!address) return null;
  return (
    <IconButton
      icon={icon}
      color={accent}
      label={`${verb} ${lead.contactName}`}
      onPress={() => Linking.openURL(link(address)).catch(() => showToast(lacking))}
    />
  );
}

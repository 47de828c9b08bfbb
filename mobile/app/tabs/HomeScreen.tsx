import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { tilesFor } from '@/app/navigation/features';
import { useScreens } from '@/app/navigation/screens';
import { ClockState } from '@/components/attendance/ClockState';
import { Button } from '@/components/common/Button';
import { Stack } from '@/components/common/Layout';
import { Page } from '@/components/common/Page';
import { Section } from '@/components/common/Section';
import { Text } from '@/components/common/Text';
import { Headlines } from '@/components/home/Headlines';
import { IdentityCard } from '@/components/home/IdentityCard';
import { TileGrid } from '@/components/home/TileGrid';
import { NextMeeting } from '@/components/leads/NextMeeting';
import { useLoadedHome } from '@/hooks/home';

export function HomeScreen(): ReactElement {
  const home = useLoadedHome();
  const screens = useScreens();
  const { company, user, attendance, nextMeeting } = home.data;
  const isIn = attendance?.status === 'open';

  return (
    <Page source={home}>
      <Text
        variant="strong"
        role="heading"
        aria-level={1}
        ink="accent"
        centred
        numberOfLines={3}
        style={styles.company}
      >
        {company.name}
      </Text>
      <Stack>
        <IdentityCard>
          <ClockState record={attendance} />
          <Button
            look={isIn ? 'plain' : 'main'}
            icon={isIn ? 'exit-outline' : 'enter-outline'}
            label={isIn ? 'Clock out' : 'Clock in'}
            onPress={() => screens.navigate('Clock')}
          />
        </IdentityCard>
        <Headlines />
        {nextMeeting && <NextMeeting meeting={nextMeeting} />}
      </Stack>
      {tilesFor(user).map(({ title, tiles }) => (
        <Section key={title} title={title}>
          <TileGrid tiles={tiles} />
        </Section>
      ))}
    </Page>
  );
}

const styles = StyleSheet.create({ company: { letterSpacing: 2, textTransform: 'uppercase' } });

import { toCents } from '@lanyard/core/rules/money';
import type { ReactElement } from 'react';
import { useScreens } from '@/app/navigation/screens';
import { Button } from '@/components/common/Button';
import { ListPage } from '@/components/common/ListPage';
import { SectionLoading } from '@/components/common/Loading';
import { Page } from '@/components/common/Page';
import { Heading } from '@/components/common/Section';
import { BalanceCard } from '@/components/wallet/BalanceCard';
import { EntryRow } from '@/components/wallet/EntryRow';
import { WithdrawForm } from '@/components/wallet/WithdrawForm';
import { useWallet, useWalletEntries } from '@/hooks/wallet';

export function WalletScreen(): ReactElement {
  const screens = useScreens();
  const source = useWallet();
  const wallet = source.data;
  return (
    <ListPage
      source={useWalletEntries()}
      keyOf={({ id }) => id}
      row={(entry) => <EntryRow entry={entry} />}
      header={
        <>
          {wallet ? (
            <BalanceCard wallet={wallet} />
          ) : (
            <SectionLoading source={source} subject="Your balance" />
          )}
          <Heading>History</Heading>
        </>
      }
      empty={{
        icon: 'wallet-outline',
        title: 'Nothing in your wallet yet',
        hint: 'Each approved claim is credited here, for you to withdraw.',
        action: {
          label: 'New claim',
          icon: 'add',
          look: 'plain',
          onPress: () => screens.navigate('NewClaim'),
        },
      }}
      footer={
        <Button
          label="Withdraw"
          icon="arrow-up-circle-outline"
          disabled={!wallet?.bankLast4 || toCents(wallet.available) === 0}
          onPress={() => screens.navigate('Withdraw')}
        />
      }
    />
  );
}

export function WithdrawScreen(): ReactElement {
  const wallet = useWallet();
  return wallet.data ? <WithdrawForm wallet={wallet.data} /> : <Page source={wallet} />;
}

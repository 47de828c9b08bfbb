import { withdrawalForm, type Wallet } from '@lanyard/core/api/wallet';
import { toCents, type Money } from '@lanyard/core/rules/money';
import { enforce } from '@lanyard/core/rules/refusal';
import { checkWithdrawal } from '@lanyard/core/rules/wallet';
import { sayBank } from '@lanyard/core/rules/wording';
import { useState, type ReactElement } from 'react';
import { useGoBack } from '@/app/navigation/screens';
import { Button } from '@/components/common/Button';
import { Confirm } from '@/components/common/Dialog';
import { Page } from '@/components/common/Page';
import { FormSection } from '@/components/form/FormSection';
import { SubmitButton } from '@/components/form/SubmitButton';
import { MoneyField } from '@/components/form/TextField';
import { useCheckedForm, useSubmit } from '@/hooks/form';
import { useSayMoney } from '@/hooks/home';
import { useWrite } from '@/hooks/server';
import { showToast } from '@/stores/toast';
import { BalanceCard } from './BalanceCard';

export function WithdrawForm({ wallet }: { wallet: Wallet }): ReactElement {
  const sayMoney = useSayMoney();
  const goBack = useGoBack();
  const request = useWrite('requestWithdrawal');
  const [asked, setAsked] = useState<Money | null>(null);
  const form = useCheckedForm(withdrawalForm, { amount: '' }, ({ amount }) =>
    checkWithdrawal(amount, wallet),
  );
  const review = useSubmit(form, ({ amount }) => {
    enforce(checkWithdrawal(amount, wallet));
    setAsked(amount);
  });

  async function withdraw(amount: Money): Promise<void> {
    const withdrawal = await request({ body: { amount } });
    showToast(`${sayMoney(withdrawal.amount)} requested`);
    goBack();
  }

  const minimum = toCents(wallet.minWithdrawal) ? `At least ${sayMoney(wallet.minWithdrawal)}` : undefined;
  return (
    <Page footer={<SubmitButton control={form.control} task={review} label="Continue" />}>
      <BalanceCard wallet={wallet} />
      <FormSection title="Withdrawal">
        <MoneyField control={form.control} name="amount" label="Amount" hint={minimum} />
        <Button
          look="plain"
          label="Use the whole balance"
          onPress={() => form.setValue('amount', wallet.available, { shouldValidate: true })}
        />
      </FormSection>
      {asked !== null && (
        <Confirm
          title={`Withdraw ${sayMoney(asked)}?`}
          message={`Finance will pay it to your bank account ${sayBank(wallet.bankLast4 ?? '')}.`}
          confirm="Withdraw"
          onConfirm={() => withdraw(asked)}
          onClose={() => setAsked(null)}
        />
      )}
    </Page>
  );
}

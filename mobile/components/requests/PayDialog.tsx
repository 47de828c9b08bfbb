import { REFERENCE_LENGTH } from '@lanyard/core/api/payouts';
import { useState, type ReactElement } from 'react';
import { Confirm } from '@/components/common/Dialog';
import { FieldFrame } from '@/components/form/FieldFrame';
import { TextBox } from '@/components/form/TextField';

const REFERENCE = 'Bank reference (optional)';

interface Props {
  figure: string;
  payee: string;
  onPay: (reference: string) => Promise<unknown>;
  onClose: () => void;
}

export function PayDialog({ figure, payee, onPay, onClose }: Props): ReactElement {
  const [reference, setReference] = useState('');
  return (
    <Confirm
      title={`Mark ${figure} paid?`}
      message={`Do this once the bank has sent the money to ${payee}. It cannot be undone.`}
      confirm="Mark paid"
      onConfirm={() => onPay(reference)}
      onClose={onClose}
    >
      <FieldFrame label={REFERENCE}>
        <TextBox
          label={REFERENCE}
          icon="barcode-outline"
          maxLength={REFERENCE_LENGTH}
          autoCorrect={false}
          value={reference}
          onChangeText={setReference}
        />
      </FieldFrame>
    </Confirm>
  );
}

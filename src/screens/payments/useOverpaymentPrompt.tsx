import PiggyBank from 'lucide-react-native/icons/piggy-bank';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { ConfirmSheet, IconHalo } from '../../components';
import {
  clampMoneyToZero,
  isPositiveMoney,
  subtractMoney,
  useFormatters,
} from '../../utils';
import type { Money } from '../../utils';

interface Prompt {
  amount: Money;
  excess: Money;
  resolve: (isConfirmed: boolean) => void;
  /** Undefined until the user has decided. */
  isConfirmed?: boolean;
}

interface OverpaymentPrompt {
  /** Resolves to true at once when `amount` is at most `balance`, otherwise to the user's decision. */
  confirmAmount: (amount: Money, balance: Money) => Promise<boolean>;
  sheet: ReactElement | null;
}

export function useOverpaymentPrompt(): OverpaymentPrompt {
  const { formatMoney } = useFormatters();
  const [prompt, setPrompt] = useState<Prompt | null>(null);

  async function confirmAmount(
    amount: Money,
    balance: Money,
  ): Promise<boolean> {
    const excess = subtractMoney(amount, clampMoneyToZero(balance));
    if (!isPositiveMoney(excess)) {
      return true;
    }
    return new Promise(resolve => setPrompt({ amount, excess, resolve }));
  }

  const sheet = prompt && (
    <ConfirmSheet
      isVisible={prompt.isConfirmed === undefined}
      illustration={<IconHalo icon={PiggyBank} tone="warning" size={72} />}
      title="More than is due"
      message={`The extra ${formatMoney(prompt.excess)} will be kept as credit toward the next plan.`}
      confirmLabel={`Collect ${formatMoney(prompt.amount)} anyway`}
      cancelLabel="Change amount"
      onConfirm={() => setPrompt({ ...prompt, isConfirmed: true })}
      onClose={() => setPrompt({ ...prompt, isConfirmed: false })}
      // Resolving after the exit lets the caller close a parent sheet safely on iOS.
      onHidden={() => {
        prompt.resolve(prompt.isConfirmed === true);
        setPrompt(null);
      }}
    />
  );

  return { confirmAmount, sheet };
}

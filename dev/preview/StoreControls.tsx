import {useEffect, useState} from 'react';
import {
  type FakePurchases,
  STORE_MODES,
  type StoreMode,
} from '../purchases/FakePurchases';

const POLL_INTERVAL_MS = 1000;

interface StoreControlsProps {
  /** Returns the fake store of the app's frame, once the frame has loaded. */
  getPurchases(): FakePurchases | undefined;
}

export function StoreControls({getPurchases}: StoreControlsProps) {
  const [chargeCount, setChargeCount] = useState(0);
  useEffect(() => {
    const interval = setInterval(
      () => getPurchases()?.getChargeCount().then(setChargeCount),
      POLL_INTERVAL_MS,
    );
    return () => clearInterval(interval);
  }, [getPurchases]);

  return (
    <>
      <h2>Fake store</h2>
      <select
        aria-label="Store mode"
        onChange={event =>
          getPurchases()?.setMode(event.target.value as StoreMode)
        }>
        {Object.entries(STORE_MODES).map(([mode, label]) => (
          <option key={mode} value={mode}>
            {label}
          </option>
        ))}
      </select>
      <button onClick={() => getPurchases()?.approvePendingPayment()}>
        Approve the pending payment
      </button>
      <button onClick={() => getPurchases()?.resetAccount()}>
        Reset the store account
        <small>Charges so far: {chargeCount}</small>
      </button>
    </>
  );
}

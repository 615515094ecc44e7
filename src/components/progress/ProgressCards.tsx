import type {PropsWithChildren, ReactNode} from 'react';
import type {Progress} from '../../api/progress';
import {ActiveMinutesCard} from './ActiveMinutesCard';
import {ActivityDaysCard} from './ActivityDaysCard';
import {BalanceCard} from './BalanceCard';
import {ChairStandCard} from './ChairStandCard';
import {PainTrendCard} from './PainTrendCard';
import {RecentSessionsCard} from './RecentSessionsCard';

interface ProgressCardsProps {
  progress: Progress;
  memberId?: string;
  /** Replaces the weekly charts until the first session. */
  emptyState: ReactNode;
}

/** The cards that a member and their coach both see. `children` follow the check's results. */
export function ProgressCards({
  progress: {weeks, strength, balance, recentSessions, fitnessCheck},
  memberId,
  emptyState,
  children,
}: PropsWithChildren<ProgressCardsProps>) {
  const hasSessions = recentSessions.length > 0;
  const {results} = fitnessCheck;
  const standResults = results.filter(({kind}) => kind === 'chair-stand');
  const balanceResults = results.filter(({kind}) => kind === 'balance');
  return (
    <>
      {hasSessions ? (
        <>
          <ActiveMinutesCard weeks={weeks} />
          <ActivityDaysCard strength={strength} balance={balance} />
          <PainTrendCard weeks={weeks} />
        </>
      ) : (
        emptyState
      )}
      {standResults.length > 0 && <ChairStandCard results={standResults} />}
      {balanceResults.length > 0 && <BalanceCard results={balanceResults} />}
      {children}
      {hasSessions && (
        <RecentSessionsCard sessions={recentSessions} memberId={memberId} />
      )}
    </>
  );
}

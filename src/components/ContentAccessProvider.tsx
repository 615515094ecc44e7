import {type PropsWithChildren, useMemo} from 'react';
import {useHasPremium} from '../hooks/billingQueries';
import {useProfileQuery} from '../hooks/profileQueries';
import {ContentAccessContext} from '../hooks/useContentAccess';

/** Observes the queries once. A list row that observed them would refetch them when it mounts. */
export function ContentAccessProvider({children}: PropsWithChildren) {
  const hasPremium = useHasPremium();
  const conditions = useProfileQuery().data?.conditions;
  const contentAccess = useMemo(
    () => ({hasPremium, conditions: conditions ?? []}),
    [hasPremium, conditions],
  );
  return (
    <ContentAccessContext value={contentAccess}>
      {children}
    </ContentAccessContext>
  );
}

import {
  useLiftSuspension,
  useSuspendedMembersQuery,
} from '../../hooks/moderationQueries';
import {RestrictedMemberList} from '../community/components/RestrictedMemberList';

export function SuspendedMembersScreen() {
  const query = useSuspendedMembersQuery();
  const mutation = useLiftSuspension();
  return (
    <RestrictedMemberList
      restriction="suspended"
      query={query}
      liftMutation={mutation}
    />
  );
}

import {RestrictedMemberList} from '../../components/community/RestrictedMemberList';
import {
  useLiftSuspension,
  useSuspendedMembersQuery,
} from '../../hooks/moderationQueries';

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

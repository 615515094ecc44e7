import {
  useBlockedMembersQuery,
  useUnblockMember,
} from '../../hooks/communityQueries';
import {RestrictedMemberList} from './components/RestrictedMemberList';

export function BlockedMembersScreen() {
  const query = useBlockedMembersQuery();
  const mutation = useUnblockMember();
  return (
    <RestrictedMemberList
      restriction="blocked"
      query={query}
      liftMutation={mutation}
    />
  );
}

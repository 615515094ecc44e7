import {RestrictedMemberList} from '../../components/community/RestrictedMemberList';
import {
  useBlockedMembersQuery,
  useUnblockMember,
} from '../../hooks/communityQueries';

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

import type {PostPhoto} from '../../api/community';
import {BlockedMembersScreen} from '../../screens/community/BlockedMembersScreen';
import {GuidelinesScreen} from '../../screens/community/GuidelinesScreen';
import {NewPostScreen} from '../../screens/community/NewPostScreen';
import {PhotoScreen} from '../../screens/community/PhotoScreen';
import {PostScreen} from '../../screens/community/PostScreen';
import {CoachFeedScreen} from '../../screens/moderation/CoachFeedScreen';
import {SuspendedMembersScreen} from '../../screens/moderation/SuspendedMembersScreen';
import {Stack} from '../navigators';

export type CommunityParamList = {
  BlockedMembers: undefined;
  CoachFeed: undefined;
  CommunityGuidelines: undefined;
  /** `failedEntryId` names a refused outbox entry, whose text the new post starts from. */
  NewPost: {failedEntryId: string} | undefined;
  Photo: {photo: PostPhoto};
  Post: {postId: string};
  SuspendedMembers: undefined;
};

export const communityScreens = (
  <>
    <Stack.Screen name="BlockedMembers" component={BlockedMembersScreen} />
    <Stack.Screen name="CoachFeed" component={CoachFeedScreen} />
    <Stack.Screen name="CommunityGuidelines" component={GuidelinesScreen} />
    <Stack.Screen
      name="NewPost"
      component={NewPostScreen}
      options={{animation: 'slide_from_bottom'}}
    />
    <Stack.Screen
      name="Photo"
      component={PhotoScreen}
      options={{animation: 'fade'}}
    />
    <Stack.Screen name="Post" component={PostScreen} />
    <Stack.Screen name="SuspendedMembers" component={SuspendedMembersScreen} />
  </>
);

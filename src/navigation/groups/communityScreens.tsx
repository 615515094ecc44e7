export type CommunityParamList = {
  BlockedMembers: undefined;
};

export const communityScreens = <></>;

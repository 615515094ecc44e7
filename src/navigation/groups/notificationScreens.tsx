export type NotificationParamList = {
  NotificationSettings: undefined;
};

export const notificationScreens = <></>;

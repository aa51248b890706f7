export type RouteParams = {
  Welcome: undefined;
  Connect: undefined;
  Inbox: undefined;
};

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RouteParams {}
  }
}

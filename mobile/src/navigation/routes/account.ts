export type AccountRoutes = {
  SignIn: undefined;
  Account: undefined;
  Suggestions: undefined;
  EditProfile: undefined;
  Contact: { channel: 'phone' | 'email' };
  About: undefined;
  Licences: undefined;
};

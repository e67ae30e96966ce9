export const queryKeys = {
  authState: ['auth-state'],
  catalogue: ['catalogue'],
  catalogueSync: ['catalogue-sync'],
  backgroundSync: ['background-sync'],
  serverProbe: ['server-probe'],
  /** The prefix of every query that holds one user's data. They are removed at sign-out. */
  user: (userId: string) => ['user', userId],
  userStorage: (userId: string) => ['user', userId, 'storage'],
  userState: (userId: string) => ['user', userId, 'state'],
  localValues: (userId: string) => ['user', userId, 'local-values'],
};

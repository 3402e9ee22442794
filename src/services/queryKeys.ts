/** Query keys. A key is also a prefix: refreshing `lookLists` refreshes every grid of looks. */
export const queryKeys = {
  look: (lookId: string) => ['looks', lookId],
  swipedLooks: ['swipedLooks'],
  /** Holds a look from its swipe until the server has answered the vote. */
  swipedLook: (lookId: string) => ['swipedLooks', lookId],
  tagStats: (lookId: string) => ['looks', lookId, 'tagStats'],

  lookLists: ['lookLists'],
  userLooks: (userId: string) => ['lookLists', 'user', userId],
  collectionLooks: (collectionId: string) => ['lookLists', 'collection', collectionId],
  thingLooks: ['lookLists', 'things'],
  collections: ['collections'],

  profiles: ['profiles'],
  profile: (userId: string) => ['profiles', userId],
  userLists: ['userLists'],
  followList: (userId: string, relation: string) => ['userLists', relation, userId],
  blockedUsers: ['userLists', 'blocked'],
  userSearch: (query: string) => ['userLists', 'search', query],
  handleAvailability: (handle: string) => ['handleAvailability', handle],
  leaderboard: (period: string) => ['leaderboard', period],

  comments: (lookId: string) => ['comments', lookId],
  receivedComments: ['receivedComments'],

  conversations: ['conversations'],
  conversationList: ['conversations', 'list'],
  conversation: (conversationId: string) => ['conversations', 'detail', conversationId],
  messages: (conversationId: string) => ['messages', conversationId],
  unreadCounts: ['unreadCounts'],

  fileUri: (path: string) => ['fileUri', path],

  moderation: ['moderation'],
  moderationQueue: (state: string) => ['moderation', 'queue', state],
  moderationSummary: ['moderation', 'summary'],
};

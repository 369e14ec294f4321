import { LIMITS } from '@qist/rules'
import { createApi } from '@reduxjs/toolkit/query/react'

import { createEndpointBuilders, SHARED_API_OPTIONS } from '@/store/endpointBuilders'

/** Calls that concern the signed-in user. This cache stays in memory, and sign-out resets it. */
export const accountApi = createApi({
  ...SHARED_API_OPTIONS,
  reducerPath: 'accountApi',
  tagTypes: ['Me', 'Purchases', 'Favorites', 'Alerts', 'Inbox', 'InboxSummary', 'Reviews', 'Inventory', 'Deletions'],
  endpoints: (builder) => {
    const { buildQuery, buildList, buildMutation } = createEndpointBuilders(builder)
    return {
      requestCode: buildMutation('requestCode', []),
      getMe: buildQuery('getMe', ['Me']),
      updateMe: buildMutation('updateMe', ['Me']),
      requestDeletion: buildMutation('requestDeletion', []),
      withdrawDeletion: buildMutation('withdrawDeletion', ['Me']),

      createApplication: buildMutation('createApplication', ['Purchases', 'Me']),
      listApplications: buildList('listApplications', ['Purchases']),
      getApplication: buildQuery('getApplication', ['Purchases']),
      cancelApplication: buildMutation('cancelApplication', ['Purchases', 'InboxSummary']),
      listContracts: buildList('listContracts', ['Purchases']),
      getContract: buildQuery('getContract', ['Purchases']),

      listFavorites: buildList('listFavorites', ['Favorites']),
      getFavoriteIds: buildQuery('listFavorites', ['Favorites']),
      addFavorites: buildMutation('addFavorites', ['Favorites']),
      removeFavorite: buildMutation('removeFavorite', ['Favorites']),

      listAlerts: buildQuery('listAlerts', ['Alerts', 'Inventory']),
      createAlert: buildMutation('createAlert', ['Alerts']),
      updateAlert: buildMutation('updateAlert', ['Alerts']),
      deleteAlert: buildMutation('deleteAlert', ['Alerts']),

      listNotifications: buildList('listNotifications', ['Inbox']),
      getInboxSummary: buildQuery('listNotifications', ['InboxSummary']),
      markNotificationsRead: buildMutation('markNotificationsRead', ['Inbox', 'InboxSummary']),

      getMyReview: buildQuery('getMyReview', ['Reviews']),
      saveMyReview: buildMutation('saveMyReview', ['Reviews']),
      deleteMyReview: buildMutation('deleteMyReview', ['Reviews']),
    }
  },
})

/** For a list call that is made for its totals. */
export const SMALLEST_PAGE = { limit: 1 }

export const ALL_ALERTS = { limit: LIMITS.alertsPerUser }

/** For data that other people change without causing a notification. */
export const SLOW_POLLING = { pollingInterval: 30_000, skipPollingIfUnfocused: true }

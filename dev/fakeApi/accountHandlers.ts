import { createFieldError, type User } from '@qist/contract'
import { renderNotification } from '@qist/i18n'
import { LIMITS, maskNationalId, parsePhone } from '@qist/rules'

import {
  addNotification,
  createId,
  createRecord,
  type FakeContext,
  type FakeHandlers,
  type FakeState,
  filterOwned,
  getById,
  getTimestamp,
  paginateItems,
  prependItem,
} from './state'

const addUser = ({ state, language }: FakeContext, authId: string): User =>
  prependItem(state.users, {
    id: createId(state),
    authId,
    language,
    role: 'customer',
    fullName: null,
    phone: null,
    nationalId: null,
    pushId: null,
    deletionRequestedAt: null,
    notifyApplications: true,
    notifyPayments: true,
    notifyCarAlerts: true,
    notifyOffers: true,
    smsEnabled: false,
    smsAvailable: parsePhone(authId) !== null,
  })

const countUnread = ({ state, user }: FakeContext): number =>
  filterOwned(state.notifications, user).filter(({ read }) => !read).length

const listAudience = (state: FakeState): User[] =>
  state.users.filter(({ role, deletionRequestedAt }) => role === 'customer' && !deletionRequestedAt)

export const accountHandlers = {
  getHealth: () => ({ status: 'ok' }),
  getSignInChannels: () => ({ sms: true, email: true }),
  requestCode: ({ state }, { to }) => {
    state.codesByRecipient.set(to, Math.random().toFixed(6).slice(2))
    return {}
  },
  createSession: (context, { to, code }) => {
    const { state } = context
    if (state.codesByRecipient.get(to) !== code) {
      throw createFieldError('code', 'wrong_code')
    }
    state.codesByRecipient.delete(to)
    const user = state.users.find(({ authId }) => authId === to) ?? addUser(context, to)
    const token = `token-${createId(state)}`
    state.usersByToken.set(token, user)
    return { token, user }
  },
  deleteSession: ({ state, token }) => {
    state.usersByToken.delete(token)
    return {}
  },
  getMe: ({ user }) => user,
  updateMe: ({ user }, changes) =>
    Object.assign(user, changes, changes.nationalId && { nationalId: maskNationalId(changes.nationalId) }),

  requestDeletion: ({ state, user, token }) => {
    user.deletionRequestedAt = getTimestamp()
    state.usersByToken.delete(token)
    return {}
  },
  withdrawDeletion: ({ user }) => Object.assign(user, { deletionRequestedAt: null }),
  listDeletionRequests: ({ state }, query) =>
    paginateItems(
      state.users.flatMap(({ id, fullName, deletionRequestedAt: requestedAt }) =>
        requestedAt ? { id, fullName, requestedAt, daysLeft: LIMITS.purgeDays, hasOpenContract: false } : [],
      ),
      query,
    ),
  purgeUser: ({ state }, { id }) => {
    state.users.splice(state.users.indexOf(getById(state.users, id)), 1)
    return {}
  },

  listNotifications: (context, query) => {
    const notifications = filterOwned(context.state.notifications, context.user).map(
      ({ message, ...notification }) => ({ ...notification, ...renderNotification(message, context.language) }),
    )
    return { ...paginateItems(notifications, query), unread: countUnread(context) }
  },
  markNotificationsRead: (context, { ids }) => {
    for (const notification of filterOwned(context.state.notifications, context.user)) {
      notification.read ||= ids?.includes(notification.id) ?? true
    }
    return { unread: countUnread(context) }
  },
  getOfferAudience: ({ state }) => ({ count: listAudience(state).length }),
  sendOffer: ({ state }, { title, body, carId }) => {
    for (const { id } of listAudience(state)) {
      addNotification(state, id, 'offer', carId ? `/cars/${carId}` : '/', { key: 'offer', title, body })
    }
    return { id: createId(state) }
  },

  listReviews: ({ state }, query) => {
    const reviews = state.reviews.filter(({ hidden }) => !hidden)
    const ratingSum = reviews.reduce((sum, { rating }) => sum + rating, 0)
    return {
      ...paginateItems(reviews, query),
      count: reviews.length,
      average: reviews.length > 0 ? ratingSum / reviews.length : null,
    }
  },
  getMyReview: ({ state, user }) => ({ review: filterOwned(state.reviews, user)[0] ?? null }),
  saveMyReview: ({ state, user }, { rating, text }) => {
    const content = { rating, text: text ?? '' }
    const review =
      filterOwned(state.reviews, user)[0] ??
      prependItem(state.reviews, {
        ...createRecord(state),
        ...content,
        userId: user.id,
        authorName: null,
        hidden: false,
      })
    return Object.assign(review, content)
  },
  deleteMyReview: ({ state, user }) => {
    state.reviews = state.reviews.filter(({ userId }) => userId !== user.id)
    return {}
  },
  listStaffReviews: ({ state }, query) => paginateItems(state.reviews, query),
  moderateReview: ({ state }, { id, hidden }) => Object.assign(getById(state.reviews, id), { hidden }),
} satisfies Partial<FakeHandlers>

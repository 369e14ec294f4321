import { APPLICATION_STATUSES, CAR_STATUSES, LIMITS } from '@qist/rules'
import { z } from 'zod/v3'

import * as fields from './fields'
import { alertChangesSchema, alertInputSchema, carAlertSchema } from './schemas/alert'
import {
  applicationInputSchema,
  applicationSchema,
  staffApplicationSchema,
  staffNoteSchema,
  statusChangeSchema,
} from './schemas/application'
import {
  carChangesSchema,
  carInputSchema,
  carQuerySchema,
  carSchema,
  catalogMakeSchema,
  photoUploadSchema,
} from './schemas/car'
import {
  contractDetailSchema,
  contractInputSchema,
  contractSchema,
  paymentInputSchema,
  paymentSchema,
  reversalInputSchema,
} from './schemas/contract'
import { notificationSchema, offerInputSchema } from './schemas/notification'
import { createPageSchema, pageQuerySchema } from './schemas/page'
import { pricingInputSchema, pricingSettingsSchema } from './schemas/pricing'
import { reviewInputSchema, reviewSchema } from './schemas/review'
import { codeRequestSchema, deletionRequestSchema, signInSchema, userChangesSchema, userSchema } from './schemas/user'

export const API_PREFIX = '/api/v1'

type HttpMethod = 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE'

/** The least role that may make a call. Staff may make customer calls. */
type Role = 'guest' | 'customer' | 'staff'

interface EndpointOptions {
  status?: 201 | 202 | 204
  idempotencyKey?: 'required' | 'optional'
  isMultipart?: true
}

export interface Endpoint<EndpointRole = Role, Input = z.ZodTypeAny, Output = z.ZodTypeAny> extends EndpointOptions {
  role: EndpointRole
  method: HttpMethod
  path: string
  /** The `:id` path parameter merged with the query of a GET, or with the body of any other call. */
  input: Input
  output: Output
}

const createDefiner =
  <EndpointRole extends Role>(role: EndpointRole) =>
  <Input, Output>(
    method: HttpMethod,
    path: string,
    input: Input,
    output: Output,
    options?: EndpointOptions,
  ): Endpoint<EndpointRole, Input, Output> => ({ role, method, path, input, output, ...options })

const defineGuestCall = createDefiner('guest')
const defineCustomerCall = createDefiner('customer')
const defineStaffCall = createDefiner('staff')

const empty = z.object({})
const byId = z.object({ id: fields.id })
const carPage = createPageSchema(carSchema)
const favoritePage = carPage.extend({ carIds: z.array(z.string()) })
const reviewPage = createPageSchema(reviewSchema)
const contractPage = createPageSchema(contractSchema)
const unreadCount = z.object({ unread: z.number() })
const searchQuery = pageQuerySchema.extend({ q: fields.searchText })

/** Every API call. Express tries routes in this order, so the most frequent come first. */
export const endpoints = {
  listCars: defineGuestCall('GET', '/cars', carQuerySchema, carPage.extend({ total: z.number().optional() })),
  getCar: defineGuestCall('GET', '/cars/:id', byId, carSchema),
  listNotifications: defineCustomerCall(
    'GET',
    '/notifications',
    pageQuerySchema,
    createPageSchema(notificationSchema).merge(unreadCount),
  ),
  markNotificationsRead: defineCustomerCall(
    'POST',
    '/notifications/read',
    z.object({ ids: fields.createListField(fields.id, 1000).optional() }),
    unreadCount,
  ),
  getPricing: defineGuestCall('GET', '/pricing', empty, pricingSettingsSchema),
  listMakes: defineGuestCall('GET', '/makes', empty, createPageSchema(catalogMakeSchema)),
  getHealth: defineGuestCall('GET', '/health', empty, z.object({ status: z.literal('ok') })),

  getSignInChannels: defineGuestCall(
    'GET',
    '/auth/channels',
    empty,
    z.object({ sms: z.boolean(), email: z.boolean() }),
  ),
  requestCode: defineGuestCall('POST', '/auth/codes', codeRequestSchema, empty, { status: 202 }),
  createSession: defineGuestCall(
    'POST',
    '/auth/sessions',
    signInSchema,
    z.object({ token: z.string(), user: userSchema }),
  ),
  deleteSession: defineCustomerCall('DELETE', '/auth/sessions/current', empty, empty, { status: 204 }),
  getMe: defineCustomerCall('GET', '/me', empty, userSchema),
  updateMe: defineCustomerCall('PATCH', '/me', userChangesSchema, userSchema),
  requestDeletion: defineCustomerCall('POST', '/me/deletion', empty, empty, { status: 202 }),
  withdrawDeletion: defineCustomerCall('DELETE', '/me/deletion', empty, userSchema),

  createApplication: defineCustomerCall('POST', '/applications', applicationInputSchema, applicationSchema, {
    status: 201,
    idempotencyKey: 'required',
  }),
  listApplications: defineCustomerCall('GET', '/applications', pageQuerySchema, createPageSchema(applicationSchema)),
  getApplication: defineCustomerCall('GET', '/applications/:id', byId, applicationSchema),
  cancelApplication: defineCustomerCall('POST', '/applications/:id/cancel', byId, applicationSchema),
  listContracts: defineCustomerCall('GET', '/contracts', pageQuerySchema, contractPage),
  getContract: defineCustomerCall('GET', '/contracts/:id', byId, contractDetailSchema),

  listFavorites: defineCustomerCall('GET', '/favorites', pageQuerySchema, favoritePage),
  addFavorites: defineCustomerCall(
    'POST',
    '/favorites',
    z.object({ carIds: fields.createListField(fields.id, LIMITS.favoritesPerUser) }),
    favoritePage,
  ),
  removeFavorite: defineCustomerCall('DELETE', '/favorites/:id', byId, favoritePage),

  listAlerts: defineCustomerCall('GET', '/alerts', pageQuerySchema, createPageSchema(carAlertSchema)),
  createAlert: defineCustomerCall('POST', '/alerts', alertInputSchema, carAlertSchema, { status: 201 }),
  updateAlert: defineCustomerCall('PATCH', '/alerts/:id', alertChangesSchema, carAlertSchema),
  deleteAlert: defineCustomerCall('DELETE', '/alerts/:id', byId, empty, { status: 204 }),

  listReviews: defineGuestCall(
    'GET',
    '/reviews',
    pageQuerySchema,
    reviewPage.extend({ average: z.number().nullable(), count: z.number() }),
  ),
  getMyReview: defineCustomerCall('GET', '/reviews/mine', empty, z.object({ review: reviewSchema.nullable() })),
  saveMyReview: defineCustomerCall('PUT', '/reviews/mine', reviewInputSchema, reviewSchema),
  deleteMyReview: defineCustomerCall('DELETE', '/reviews/mine', empty, empty, { status: 204 }),

  getSetupProgress: defineStaffCall(
    'GET',
    '/staff/setup',
    empty,
    z.object({ hasPricing: z.boolean(), hasPublishedCar: z.boolean(), hasApplication: z.boolean() }),
  ),
  savePricing: defineStaffCall('PUT', '/staff/pricing', pricingInputSchema, pricingSettingsSchema),
  uploadPhoto: defineStaffCall('POST', '/staff/photos', photoUploadSchema, z.object({ url: z.string() }), {
    status: 201,
    isMultipart: true,
  }),
  listStaffCars: defineStaffCall(
    'GET',
    '/staff/cars',
    searchQuery.extend({ status: fields.makeOptional(z.enum(CAR_STATUSES)) }),
    carPage,
  ),
  getStaffCar: defineStaffCall('GET', '/staff/cars/:id', byId, carSchema),
  createCar: defineStaffCall('POST', '/staff/cars', carInputSchema, carSchema, {
    status: 201,
    idempotencyKey: 'optional',
  }),
  updateCar: defineStaffCall('PATCH', '/staff/cars/:id', carChangesSchema, carSchema),

  listStaffApplications: defineStaffCall(
    'GET',
    '/staff/applications',
    searchQuery.extend({ status: fields.makeOptional(z.enum(['open', ...APPLICATION_STATUSES])) }),
    createPageSchema(staffApplicationSchema),
  ),
  getStaffApplication: defineStaffCall('GET', '/staff/applications/:id', byId, staffApplicationSchema),
  saveStaffNote: defineStaffCall('PATCH', '/staff/applications/:id', staffNoteSchema, staffApplicationSchema),
  changeApplicationStatus: defineStaffCall(
    'POST',
    '/staff/applications/:id/status',
    statusChangeSchema,
    staffApplicationSchema,
  ),
  revealNationalId: defineStaffCall(
    'POST',
    '/staff/applications/:id/national-id',
    byId,
    z.object({ nationalId: z.string() }),
  ),

  createContract: defineStaffCall('POST', '/staff/contracts', contractInputSchema, contractDetailSchema, {
    status: 201,
  }),
  listStaffContracts: defineStaffCall(
    'GET',
    '/staff/contracts',
    pageQuerySchema.extend({ filter: fields.makeOptional(z.literal('overdue')) }),
    contractPage,
  ),
  getStaffContract: defineStaffCall('GET', '/staff/contracts/:id', byId, contractDetailSchema),
  setContractDefault: defineStaffCall(
    'PATCH',
    '/staff/contracts/:id',
    byId.extend({ defaulted: z.boolean() }),
    contractDetailSchema,
  ),
  recordPayment: defineStaffCall('POST', '/staff/contracts/:id/payments', paymentInputSchema, paymentSchema, {
    status: 201,
    idempotencyKey: 'required',
  }),
  reversePayment: defineStaffCall('POST', '/staff/payments/:id/reversal', reversalInputSchema, paymentSchema, {
    status: 201,
  }),

  listStaffReviews: defineStaffCall('GET', '/staff/reviews', pageQuerySchema, reviewPage),
  moderateReview: defineStaffCall('PATCH', '/staff/reviews/:id', byId.extend({ hidden: z.boolean() }), reviewSchema),
  getOfferAudience: defineStaffCall('GET', '/staff/offers/audience', empty, z.object({ count: z.number() })),
  sendOffer: defineStaffCall('POST', '/staff/offers', offerInputSchema, z.object({ id: z.string() }), {
    status: 202,
    idempotencyKey: 'required',
  }),
  listDeletionRequests: defineStaffCall(
    'GET',
    '/staff/deletions',
    pageQuerySchema,
    createPageSchema(deletionRequestSchema),
  ),
  purgeUser: defineStaffCall('POST', '/staff/deletions/:id/purge', byId, empty, { status: 204 }),
}

export type Endpoints = typeof endpoints
export type EndpointName = keyof Endpoints

/** What a client sends. */
export type RequestOf<Name extends EndpointName> = z.input<Endpoints[Name]['input']>

/** What a handler receives after parsing. */
export type InputOf<Name extends EndpointName> = z.output<Endpoints[Name]['input']>

export type ResponseOf<Name extends EndpointName> = z.output<Endpoints[Name]['output']>

export const ENDPOINT_NAMES = Object.keys(endpoints) as EndpointName[]

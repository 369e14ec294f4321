import type { EndpointName, Endpoints, InputOf, ResponseOf } from '@qist/contract'
import type { Language } from '@qist/i18n'

import type { Session } from '@/models/sessionModel'
import type { Services } from '@/services'

export interface GuestContext extends Services {
  language: Language
  getClientAddress: () => string
}

export interface SessionContext extends GuestContext {
  session: Session
}

export type Controller<Name extends EndpointName> = (
  context: Endpoints[Name]['role'] extends 'guest' ? GuestContext : SessionContext,
  input: InputOf<Name>,
) => Promise<ResponseOf<Name>>

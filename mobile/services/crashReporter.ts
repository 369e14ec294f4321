import * as Sentry from '@sentry/react-native'

export interface CrashReporter {
  reportError: (error: unknown) => void
}

// E-mail addresses, session tokens, and runs of six or more digits: codes, phone numbers and national IDs.
const SENSITIVE_TEXT = /\S+@\S+|[\w-]{40,}|(?:[\d\u0660-\u0669\u06f0-\u06f9][\s-]?){6,}/g

const redactText = (text: string | undefined): string | undefined => text?.replace(SENSITIVE_TEXT, '[redacted]')

const scrubEvent = (event: Sentry.ErrorEvent): Sentry.ErrorEvent => ({
  ...event,
  request: undefined,
  user: undefined,
  extra: undefined,
  message: redactText(event.message),
  exception: {
    values: event.exception?.values?.map((exception) => ({ ...exception, value: redactText(exception.value) })),
  },
})

/** Without a DSN, Sentry is never initialized and discards every report. */
export const createCrashReporter = (dsn: string | undefined): CrashReporter => {
  if (dsn) {
    // Breadcrumbs record request URLs, and a staff search puts a phone number in one.
    Sentry.init({ dsn, sendDefaultPii: false, maxBreadcrumbs: 0, beforeSend: scrubEvent })
  }
  return { reportError: (error) => void Sentry.captureException(error) }
}

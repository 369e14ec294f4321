import { describeFieldError } from '@qist/i18n'
import type { z } from 'zod/v3'

import { ApiError } from './apiError'

const getFieldName = (issue: z.ZodIssue): string =>
  issue.path.filter((segment) => typeof segment === 'string').join('.')

/** Throws `not_found` for a malformed `id` path parameter, and `invalid_input` for any other field. */
export const parseRequest = <Schema extends z.ZodTypeAny>(schema: Schema, request: unknown): z.output<Schema> => {
  const result = schema.safeParse(request)
  if (result.success) {
    return result.data
  }
  const codesByField = new Map(result.error.issues.map((issue) => [getFieldName(issue), issue.message]))
  if (codesByField.has('id')) {
    throw new ApiError('not_found')
  }
  throw new ApiError('invalid_input', {
    describeFields: (language) =>
      Object.fromEntries([...codesByField].map(([name, code]) => [name, describeFieldError(code, language)])),
  })
}

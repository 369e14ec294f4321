import { type Endpoint, endpoints, STATUS_BY_ERROR_CODE } from '@qist/contract'
import { z } from 'zod/v3'

/** Object schemas that have a description are listed once, under that name. */
type NamedSchemas = Map<string, z.AnyZodObject>

const listFields = (schema: z.AnyZodObject): [string, z.ZodTypeAny][] => Object.entries(schema.shape)

const describeFields = (schema: z.AnyZodObject, namedSchemas: NamedSchemas): string[] =>
  listFields(schema).map(
    ([name, field]) => `${name}${field.isOptional() ? '?' : ''}: ${describeType(field, namedSchemas)}`,
  )

const describeType = (schema: z.ZodTypeAny, namedSchemas: NamedSchemas): string => {
  if (schema instanceof z.ZodObject) {
    if (!schema.description) {
      return `{ ${describeFields(schema, namedSchemas).join(', ')} }`.replace('  ', '')
    }
    namedSchemas.set(schema.description, schema)
    return schema.description
  }
  if (schema instanceof z.ZodOptional) {
    return describeType(schema.unwrap(), namedSchemas)
  }
  if (schema instanceof z.ZodNullable) {
    return `${describeType(schema.unwrap(), namedSchemas)} | null`
  }
  if (schema instanceof z.ZodArray) {
    return `${describeType(schema.element, namedSchemas)}[]`
  }
  if (schema instanceof z.ZodDiscriminatedUnion) {
    return schema.options.map((option: z.ZodTypeAny) => describeType(option, namedSchemas)).join(' | ')
  }
  if (schema instanceof z.ZodEnum) {
    return schema.options.map((option: string) => `'${option}'`).join(' | ')
  }
  if (schema instanceof z.ZodLiteral) {
    return `'${schema.value}'`
  }
  return schema.description ?? schema.constructor.name.replace('Zod', '').toLowerCase()
}

/** Returns one line for each form that the input can take. */
const describeInput = (schema: z.ZodTypeAny): string[] => {
  if (schema instanceof z.ZodEffects) {
    return describeInput(schema.innerType())
  }
  if (schema instanceof z.ZodDiscriminatedUnion) {
    return schema.options.flatMap(describeInput)
  }
  const names = listFields(schema as z.AnyZodObject)
    .filter(([name]) => name !== 'id')
    .map(([name, field]) => (field.isOptional() ? `${name}?` : name))
  return names.length > 0 ? [names.join(', ')] : []
}

const describeEndpoint = (endpoint: Endpoint, namedSchemas: NamedSchemas): string => {
  const { method, path, role, status = 200, idempotencyKey, isMultipart } = endpoint
  const bodyLabel = isMultipart ? 'Multipart body' : 'Body'
  return [
    `### \`${method} ${path}\`\n`,
    `- Role: ${role}`,
    ...(idempotencyKey ? [`- \`Idempotency-Key\`: ${idempotencyKey}`] : []),
    ...describeInput(endpoint.input).map((names) => `- ${method === 'GET' ? 'Query' : bodyLabel}: \`${names}\``),
    `- Response: ${status}${status === 204 ? '' : ` \`${describeType(endpoint.output, namedSchemas)}\``}`,
  ].join('\n')
}

const describeErrorCodes = (): string => {
  const entries = Object.entries(STATUS_BY_ERROR_CODE)
  const listCodes = (status: number): string[] =>
    entries.filter((entry) => entry[1] === status).map(([code]) => `\`${code}\``)
  return [...new Set(Object.values(STATUS_BY_ERROR_CODE))]
    .map((status) => `- ${status}: ${listCodes(status).join(', ')}`)
    .join('\n')
}

export const renderApiReference = (): string => {
  const namedSchemas: NamedSchemas = new Map()
  const sections = [
    '# API reference',
    '`npm run docs:api` writes this page from `packages/contract`. [API](api.md) has the conventions. `?` marks an optional field.',
    '## Calls',
    ...Object.values(endpoints).map((endpoint) => describeEndpoint(endpoint, namedSchemas)),
    '## Types',
  ]
  // Iterating a Map also visits the entries that describing a type adds.
  for (const [name, schema] of namedSchemas) {
    sections.push(`### ${name}`, ['```', ...describeFields(schema, namedSchemas), '```'].join('\n'))
  }
  return `${[...sections, '## Error codes', describeErrorCodes()].join('\n\n')}\n`
}

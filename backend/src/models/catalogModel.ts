import {
  buildCatalogIndex,
  type CatalogIndex,
  type CatalogMake,
  type CatalogName,
  findMake,
  findModel,
  foldName,
  searchCatalog,
} from '@qist/rules'

import { acquireAdvisoryLock, type Database } from '@/models/database'
import type { CarTable } from '@/models/tables'

export interface Catalog {
  index: CatalogIndex
  modelIds: Map<CatalogName, number>
}

interface TypedCarName {
  make: string
  makeAr?: string | null
  model: string
  modelAr?: string | null
}

export type CarNameColumns = Pick<
  CarTable,
  'modelId' | 'makeKey' | 'make' | 'makeAr' | 'modelKey' | 'model' | 'modelAr'
>

const toCatalogName = ({ name, nameAr, aliases }: CatalogName): CatalogName => ({ name, nameAr, aliases })

export const loadCatalog = async (database: Database): Promise<Catalog> => {
  // Models are read first, so that each has its make even while another server adds names.
  const modelRows = await database.selectFrom('models').selectAll().orderBy('id').execute()
  const makeRows = await database.selectFrom('makes').selectAll().orderBy('position').execute()

  const makesByKey = new Map<string, CatalogMake>(
    makeRows.map((row) => [row.key, { ...toCatalogName(row), models: [] }]),
  )
  const modelIds = new Map<CatalogName, number>()
  for (const row of modelRows) {
    const model = toCatalogName(row)
    makesByKey.get(row.makeKey)?.models.push(model)
    modelIds.set(model, row.id)
  }
  return { modelIds, index: buildCatalogIndex([...makesByKey.values()]) }
}

export const searchModelIds = (catalog: Catalog, text: string): number[] =>
  searchCatalog(catalog.index, text).flatMap(({ model }) => catalog.modelIds.get(model) ?? [])

const toNameColumns = (make: CatalogName, model: CatalogName, modelId: number): CarNameColumns => ({
  modelId,
  makeKey: foldName(make.name),
  make: make.name,
  makeAr: make.nameAr,
  modelKey: foldName(model.name),
  model: model.name,
  modelAr: model.nameAr,
})

export const findCarName = (catalog: Catalog, typedName: TypedCarName): CarNameColumns | undefined => {
  const make = findMake(catalog.index, typedName.make)
  const model = findModel(catalog.index, typedName)
  const modelId = model && catalog.modelIds.get(model)
  return make && model && modelId ? toNameColumns(make, model, modelId) : undefined
}

/** Adds the model, and its make if that is new too. */
export const addCarName = async (transaction: Database, typedName: TypedCarName): Promise<CarNameColumns> => {
  await acquireAdvisoryLock(transaction, 'catalog')
  const catalog = await loadCatalog(transaction)
  const concurrentlyAdded = findCarName(catalog, typedName)
  if (concurrentlyAdded) {
    return concurrentlyAdded
  }

  const make =
    findMake(catalog.index, typedName.make) ??
    (await transaction
      .insertInto('makes')
      .values({ key: foldName(typedName.make), name: typedName.make, nameAr: typedName.makeAr ?? typedName.make })
      .returningAll()
      .executeTakeFirstOrThrow())
  const model = await transaction
    .insertInto('models')
    .values({
      makeKey: foldName(make.name),
      key: foldName(typedName.model),
      name: typedName.model,
      nameAr: typedName.modelAr ?? typedName.model,
    })
    .returningAll()
    .executeTakeFirstOrThrow()
  return toNameColumns(make, model, model.id)
}

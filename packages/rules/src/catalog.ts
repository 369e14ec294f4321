import { foldName } from './text'

export interface CatalogName {
  name: string
  nameAr: string
  aliases: string[]
}

export interface CatalogMake extends CatalogName {
  models: CatalogName[]
}

export interface CatalogEntry {
  make: CatalogMake
  model: CatalogName
}

interface IndexedEntry extends CatalogEntry {
  modelKeys: string[]
  /** The model alone, and with its make before or after it. */
  fullKeys: string[]
  /** `fullKeys`, plus the later words of each name, so that "cruiser" finds Land Cruiser. */
  searchKeys: string[]
}

export interface CatalogIndex {
  makes: CatalogMake[]
  makesByKey: Map<string, CatalogMake>
  entries: IndexedEntry[]
}

export interface CarNameQuery {
  make?: string | null
  model?: string | null
}

export type CarName = Record<'make' | 'makeAr' | 'model' | 'modelAr', string | null>

const listSpellings = ({ name, nameAr, aliases }: CatalogName): string[] => [name, nameAr, ...aliases]

const listWordSuffixes = (spelling: string): string[] => {
  const words = spelling.split(/[\s-]+/)
  return words.slice(1).map((_, index) => words.slice(index + 1).join(''))
}

const indexEntry = (make: CatalogMake, model: CatalogName): IndexedEntry => {
  const makeKeys = listSpellings(make).map(foldName)
  const modelKeys = listSpellings(model).map(foldName)
  const combinedKeys = makeKeys.flatMap((makeKey) => modelKeys.flatMap((key) => [makeKey + key, key + makeKey]))
  const fullKeys = [...modelKeys, ...combinedKeys]
  const suffixKeys = [...listSpellings(make), ...listSpellings(model)].flatMap(listWordSuffixes).map(foldName)
  return { make, model, modelKeys, fullKeys, searchKeys: [...new Set([...combinedKeys, ...suffixKeys])] }
}

export const buildCatalogIndex = (makes: CatalogMake[]): CatalogIndex => ({
  makes,
  // Reversed, so that a later make cannot take over a spelling of an earlier one.
  makesByKey: new Map(
    makes.flatMap((make) => listSpellings(make).map((name) => [foldName(name), make] as const)).reverse(),
  ),
  entries: makes.flatMap((make) => make.models.map((model) => indexEntry(make, model))),
})

export const findMake = (index: CatalogIndex, spelling: string): CatalogMake | undefined =>
  index.makesByKey.get(foldName(spelling))

/** Looks among the models of `query.make`, or among all models when no make is given. */
export const findModel = (index: CatalogIndex, query: CarNameQuery): CatalogName | undefined => {
  if (!query.model) {
    return undefined
  }
  const modelKey = foldName(query.model)
  const make = query.make ? findMake(index, query.make) : undefined
  return index.entries.find((entry) => (!query.make || entry.make === make) && entry.modelKeys.includes(modelKey))
    ?.model
}

/** Maps exact spellings to the catalog's names. A name that the catalog lacks stays as given. */
export const resolveCarName = (index: CatalogIndex, query: CarNameQuery): CarName => {
  const make = query.make ? findMake(index, query.make) : undefined
  const model = findModel(index, query)
  return {
    make: make?.name ?? query.make ?? null,
    makeAr: make?.nameAr ?? query.make ?? null,
    model: model?.name ?? query.model ?? null,
    modelAr: model?.nameAr ?? query.model ?? null,
  }
}

/** Prefix search in either language. A complete make name selects only that make: هوندا is a prefix of هونداي. */
export const searchCatalog = (index: CatalogIndex, text: string): CatalogEntry[] => {
  const key = foldName(text)
  const make = index.makesByKey.get(key)
  return index.entries.filter((entry) =>
    make ? entry.make === make : entry.searchKeys.some((searchKey) => searchKey.startsWith(key)),
  )
}

/** Returns the one make, and the model if there is only one, that `text` identifies. Null if it is ambiguous. */
export const resolveSearchText = (index: CatalogIndex, text: string): { make: string; model: string | null } | null => {
  const make = findMake(index, text)
  if (make) {
    return { make: make.name, model: null }
  }
  const key = foldName(text)
  const exactMatches = index.entries.filter((entry) => entry.fullKeys.includes(key))
  const [first, ...others] = exactMatches.length > 0 ? exactMatches : searchCatalog(index, text)
  if (!first || others.some((entry) => entry.make !== first.make)) {
    return null
  }
  return { make: first.make.name, model: others.length === 0 ? first.model.name : null }
}

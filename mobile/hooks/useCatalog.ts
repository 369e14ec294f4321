import { buildCatalogIndex, type CatalogIndex, type CatalogMake } from '@qist/rules'
import { weakMapMemoize } from '@reduxjs/toolkit'

import { publicApi } from '@/store/publicApi'

const NO_MAKES: CatalogMake[] = []

export const getCatalogIndex = weakMapMemoize(buildCatalogIndex)

/** Empty until the catalog has loaded. */
export const useCatalog = (): CatalogIndex => getCatalogIndex(publicApi.useListMakesQuery({}).data?.items ?? NO_MAKES)

import { carQuerySchema } from '@qist/contract'

import { Notice } from '@/components/Notice'
import { QueryView } from '@/components/QueryView'
import { ScrollBody } from '@/components/ScrollBody'
import { getCatalogIndex } from '@/hooks/useCatalog'
import { alertMessages } from '@/lang/alertMessages'
import { carMessages } from '@/lang/carMessages'
import { useTranslator } from '@/lang/language'
import type { ScreenProps } from '@/navigation/routes'
import { AlertForm } from '@/screens/alerts/AlertForm'
import { convertFiltersToAlert, type DroppedFilter } from '@/screens/alerts/alertFromFilters'
import { Screen } from '@/screens/shared/Screen'
import { publicApi } from '@/store/publicApi'

export const NewAlertScreen = ({ route, navigation }: ScreenProps<'NewAlert'>) => {
  const t = useTranslator(alertMessages)
  const tCar = useTranslator(carMessages)
  const makesQuery = publicApi.useListMakesQuery({})
  const filters = carQuerySchema.safeParse(route.params ?? {}).data ?? {}
  const filterLabels: Record<DroppedFilter, string> = {
    q: t('searchText', { text: filters.q ?? '' }),
    minPriceOMR: tCar('minPrice'),
    maxMonthlyOMR: tCar('maxMonthly'),
    transmission: tCar('transmission'),
  }

  return (
    <Screen title={t('newAlert')}>
      <QueryView query={makesQuery}>
        {({ items }) => {
          const { criteria, droppedFilters } = convertFiltersToAlert(filters, getCatalogIndex(items))
          const droppedLines = droppedFilters.map((name) => `• ${filterLabels[name]}`)
          return (
            <ScrollBody>
              {droppedLines.length > 0 && (
                <Notice tone="info" message={[t('notCarried'), ...droppedLines].join('\n')} />
              )}
              <AlertForm initialCriteria={criteria} onSaved={() => navigation.popTo('Tabs', { screen: 'Alerts' })} />
            </ScrollBody>
          )
        }}
      </QueryView>
    </Screen>
  )
}

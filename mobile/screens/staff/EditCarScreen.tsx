import type { Car, CarInput } from '@qist/contract'

import { QueryView } from '@/components/QueryView'
import { CarStatusPill } from '@/components/StatusPills'
import { useFreshSnapshot } from '@/hooks/useFreshSnapshot'
import { carEditorMessages } from '@/lang/carEditorMessages'
import { useTranslator } from '@/lang/language'
import type { ScreenProps } from '@/navigation/routes'
import { Screen } from '@/screens/shared/Screen'
import { CarForm } from '@/screens/staff/CarForm'
import { staffApi } from '@/store/staffApi'

/** Sending only these keeps a price or a status that a colleague changed in the meantime. */
const pickChangedFields = (car: Car, values: CarInput): Partial<CarInput> =>
  Object.fromEntries(
    Object.entries(values).filter(
      ([name, value]) => JSON.stringify(value) !== JSON.stringify(car[name as keyof CarInput]),
    ),
  )

export const EditCarScreen = ({ route }: ScreenProps<'EditCar'>) => {
  const t = useTranslator(carEditorMessages)
  const { id } = route.params
  const carQuery = useFreshSnapshot(staffApi.useGetStaffCarQuery({ id }))
  const [updateCar] = staffApi.useUpdateCarMutation()
  return (
    <Screen
      title={t('editCar')}
      actions={carQuery.currentData && <CarStatusPill status={carQuery.currentData.status} />}
    >
      <QueryView query={carQuery}>
        {(car) => (
          <CarForm car={car} onSave={(values) => updateCar({ ...pickChangedFields(car, values), id }).unwrap()} />
        )}
      </QueryView>
    </Screen>
  )
}

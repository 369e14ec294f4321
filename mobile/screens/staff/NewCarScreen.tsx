import { carEditorMessages } from '@/lang/carEditorMessages'
import { useTranslator } from '@/lang/language'
import { Screen } from '@/screens/shared/Screen'
import { CarForm } from '@/screens/staff/CarForm'
import { staffApi } from '@/store/staffApi'

export const NewCarScreen = () => {
  const t = useTranslator(carEditorMessages)
  const [createCar] = staffApi.useCreateCarMutation()
  return (
    <Screen title={t('addCar')}>
      <CarForm onSave={(values, idempotencyKey) => createCar({ ...values, idempotencyKey }).unwrap()} />
    </Screen>
  )
}

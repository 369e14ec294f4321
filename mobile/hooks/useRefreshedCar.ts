import type { Car } from '@qist/contract'

import { isNotFound } from '@/services/apiClient'
import { publicApi } from '@/store/publicApi'

/** Returns the current version of a car that was saved on the device. An unpublished car comes back as a draft. */
export const useRefreshedCar = (savedCar: Car): Car => {
  const { currentData: car = savedCar, error } = publicApi.useGetCarQuery({ id: savedCar.id })
  return isNotFound(error) ? { ...car, status: 'draft' } : car
}

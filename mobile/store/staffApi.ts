import { accountApi } from '@/store/accountApi'
import { createEndpointBuilders } from '@/store/endpointBuilders'

export const staffApi = accountApi.injectEndpoints({
  endpoints: (builder) => {
    const { buildQuery, buildList, buildMutation } = createEndpointBuilders(builder)
    return {
      getSetupProgress: buildQuery('getSetupProgress', ['Inventory', 'Purchases']),
      savePricing: buildMutation('savePricing', ['Inventory']),
      listStaffCars: buildList('listStaffCars', ['Inventory']),
      getStaffCar: buildQuery('getStaffCar', ['Inventory']),
      createCar: buildMutation('createCar', ['Inventory']),
      updateCar: buildMutation('updateCar', ['Inventory', 'Favorites']),

      listStaffApplications: buildList('listStaffApplications', ['Purchases']),
      getStaffApplication: buildQuery('getStaffApplication', ['Purchases']),
      saveStaffNote: buildMutation('saveStaffNote', ['Purchases']),
      changeApplicationStatus: buildMutation('changeApplicationStatus', ['Purchases']),
      revealNationalId: buildMutation('revealNationalId', []),

      createContract: buildMutation('createContract', ['Purchases']),
      listStaffContracts: buildList('listStaffContracts', ['Purchases']),
      getStaffContract: buildQuery('getStaffContract', ['Purchases']),
      setContractDefault: buildMutation('setContractDefault', ['Purchases']),
      recordPayment: buildMutation('recordPayment', ['Purchases']),
      reversePayment: buildMutation('reversePayment', ['Purchases']),

      listStaffReviews: buildList('listStaffReviews', ['Reviews']),
      moderateReview: buildMutation('moderateReview', ['Reviews']),
      getOfferAudience: buildQuery('getOfferAudience', []),
      sendOffer: buildMutation('sendOffer', []),
      listDeletionRequests: buildList('listDeletionRequests', ['Deletions']),
      purgeUser: buildMutation('purgeUser', ['Deletions', 'Purchases', 'Reviews']),
    }
  },
})

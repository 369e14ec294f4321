import { BAISA_PER_OMR } from './money'

/** Amounts are in baisa and percentages in basis points. */
export const LIMITS = {
  price: 1_000_000 * BAISA_PER_OMR,
  fee: 10_000 * BAISA_PER_OMR,
  /** Above the largest total that the other limits allow. */
  total: 5_000_000 * BAISA_PER_OMR,
  profitRate: 3000,
  cashDiscount: 5000,
  minDownPercent: 9900,
  months: 120,
  minYear: 1950,
  maxYear: 2100,
  mileageKm: 2_000_000,
  jsonBodyBytes: 100 * 1024,
  pageSize: 50,
  photoBytes: 10 * 1024 * 1024,
  photoPixels: 50_000_000,
  photosPerCar: 12,
  alertsPerUser: 20,
  openApplicationsPerUser: 10,
  favoritesPerUser: 500,
  comparedCars: 3,
  reviewLength: 1000,
  purgeDays: 30,
} as const

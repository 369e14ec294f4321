import type { RequestOf } from '@qist/contract'
import type { Fuel, Transmission } from '@qist/rules'

export type BodyStyle = 'sedan' | 'suv' | 'hatchback' | 'pickup'

export const PAINT_COLORS = {
  White: '#f4f4f2',
  Silver: '#b9bec6',
  Grey: '#6b717a',
  Black: '#24272c',
  Navy: '#1f3559',
  Blue: '#2f6db3',
  Red: '#b3242b',
  Beige: '#cdbb98',
}

export type PaintName = keyof typeof PAINT_COLORS

export interface DemoCar extends RequestOf<'createCar'> {
  bodyStyle: BodyStyle
  color: PaintName
}

type DemoCarRow = [
  make: string,
  model: string,
  year: number,
  mileageKm: number,
  priceOMR: number,
  bodyStyle: BodyStyle,
  color: PaintName,
  fuel?: Fuel,
  transmission?: Transmission,
]

export const DEMO_PRICING = { cashDiscountPct: '5', installmentProfitRatePct: '4', leaseProfitRatePct: '4.5' }

// Newest listing first. The prices are model-written estimates.
const ROWS: DemoCarRow[] = [
  ['Toyota', 'Camry', 2023, 38000, 8000, 'sedan', 'White'],
  ['Hyundai', 'Tucson', 2022, 46500, 7200, 'suv', 'Silver'],
  ['Nissan', 'Patrol', 2021, 72000, 16500, 'suv', 'Black'],
  ['Toyota', 'Hilux', 2022, 64000, 8900, 'pickup', 'White', 'diesel', 'manual'],
  ['Suzuki', 'Swift', 2023, 21000, 3950, 'hatchback', 'Red'],
  ['Lexus', 'ES', 2021, 55000, 13200, 'sedan', 'Navy', 'hybrid'],
  ['Toyota', 'Corolla', 2021, 61000, 5200, 'sedan', 'Silver'],
  ['Kia', 'Sportage', 2023, 29000, 8350, 'suv', 'Grey'],
  ['Toyota', 'Land Cruiser', 2022, 48000, 26500, 'suv', 'White'],
  ['Nissan', 'Sunny', 2022, 52000, 3400, 'sedan', 'White'],
  ['Honda', 'Accord', 2020, 83000, 6400, 'sedan', 'Black'],
  ['Mitsubishi', 'Pajero', 2019, 118000, 5900, 'suv', 'Beige'],
  ['Toyota', 'Yaris', 2022, 35000, 4300, 'hatchback', 'Blue'],
  ['MG', 'ZS', 2023, 18000, 7600, 'suv', 'Blue', 'electric'],
  ['Ford', 'F-150', 2020, 96000, 12800, 'pickup', 'Grey'],
  ['Nissan', 'Altima', 2021, 67000, 5600, 'sedan', 'Grey'],
  ['Toyota', 'Prado', 2020, 104000, 13900, 'suv', 'White'],
  ['Hyundai', 'Elantra', 2022, 41000, 5100, 'sedan', 'Blue'],
  ['Lexus', 'LX', 2019, 112000, 24500, 'suv', 'Black'],
  ['Mazda', 'CX-5', 2021, 58000, 7100, 'suv', 'Red'],
  ['Toyota', 'RAV4', 2023, 24000, 10900, 'suv', 'Silver', 'hybrid'],
  ['Kia', 'Pegas', 2023, 27000, 3250, 'sedan', 'Silver'],
  ['Isuzu', 'D-Max', 2021, 89000, 6300, 'pickup', 'White', 'diesel', 'manual'],
  ['Mercedes-Benz', 'C-Class', 2020, 62000, 12400, 'sedan', 'Black'],
  ['Geely', 'Coolray', 2023, 22000, 5850, 'suv', 'Red'],
  ['Honda', 'Civic', 2022, 39000, 7300, 'sedan', 'Red'],
  ['Chevrolet', 'Tahoe', 2021, 77000, 17800, 'suv', 'Navy'],
  ['Hyundai', 'Accent', 2021, 70000, 3350, 'sedan', 'White'],
  ['Jeep', 'Wrangler', 2020, 68000, 11900, 'suv', 'Grey'],
  ['Toyota', 'Corolla', 2023, 19000, 6850, 'sedan', 'White', 'hybrid'],
  ['Volkswagen', 'Golf', 2019, 86000, 5400, 'hatchback', 'White'],
  ['Nissan', 'X-Trail', 2022, 49000, 7450, 'suv', 'Silver'],
  ['GMC', 'Sierra', 2022, 54000, 16200, 'pickup', 'Black'],
  ['BMW', '5 Series', 2019, 91000, 11500, 'sedan', 'Navy'],
  ['Changan', 'CS75', 2023, 26000, 6700, 'suv', 'White'],
  ['Mitsubishi', 'L200', 2020, 121000, 4700, 'pickup', 'Silver', 'diesel', 'manual'],
  ['Kia', 'K5', 2022, 44000, 6900, 'sedan', 'Grey'],
  ['Toyota', 'Fortuner', 2021, 81000, 9800, 'suv', 'Beige'],
  ['Suzuki', 'Jimny', 2022, 31000, 6100, 'suv', 'Beige', 'petrol', 'manual'],
  ['Hyundai', 'Sonata', 2021, 63000, 6250, 'sedan', 'Silver', 'hybrid'],
  ['Land Rover', 'Defender', 2022, 37000, 27900, 'suv', 'Grey'],
  ['Nissan', 'Kicks', 2022, 42000, 4850, 'hatchback', 'Silver'],
  ['Dodge', 'Charger', 2020, 74000, 8700, 'sedan', 'Red'],
  ['Jetour', 'T2', 2024, 12000, 10400, 'suv', 'Black'],
  ['Mazda', '6', 2020, 79000, 5300, 'sedan', 'Blue'],
  ['Toyota', 'Avalon', 2019, 99000, 7700, 'sedan', 'Beige'],
  ['Infiniti', 'QX60', 2020, 84000, 9600, 'suv', 'White'],
  ['Kia', 'Rio', 2020, 76000, 2900, 'hatchback', 'Red'],
  ['Chery', 'Tiggo', 2023, 25000, 5750, 'suv', 'Blue'],
  ['Lexus', 'RX', 2022, 33000, 19400, 'suv', 'Silver', 'hybrid'],
  ['Honda', 'CR-V', 2021, 57000, 8100, 'suv', 'Navy'],
  ['Mitsubishi', 'Attrage', 2022, 47000, 2750, 'sedan', 'Grey'],
  ['Ford', 'Explorer', 2020, 88000, 9900, 'suv', 'Black'],
  ['Toyota', 'Tundra', 2022, 51000, 18900, 'pickup', 'Grey'],
  ['MG', '5', 2023, 23000, 3700, 'sedan', 'Blue'],
  ['Hyundai', 'Santa Fe', 2021, 66000, 7900, 'suv', 'Grey', 'diesel'],
  ['Nissan', 'Patrol', 2023, 28000, 22400, 'suv', 'White'],
  ['Suzuki', 'Dzire', 2022, 45000, 2950, 'sedan', 'White', 'petrol', 'manual'],
  ['Hyundai', 'Tucson', 2024, 9000, 8950, 'suv', 'Navy'],
  ['Toyota', 'Camry', 2020, 92000, 6350, 'sedan', 'Grey'],
]

export const DEMO_CARS: DemoCar[] = ROWS.map(
  ([make, model, year, mileageKm, price, bodyStyle, color, fuel = 'petrol', transmission = 'automatic']) => ({
    make,
    model,
    year,
    mileageKm,
    bodyStyle,
    color,
    fuel,
    transmission,
    priceOMR: String(price),
    registrationFeeOMR: '60',
    deliveryFeeOMR: '50',
    roadsideAssistanceOMR: '40',
    status: 'available',
  }),
)

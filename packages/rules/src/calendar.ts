import { addDays } from 'date-fns/addDays'
import { addMonths } from 'date-fns/addMonths'
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays'
import { formatISO } from 'date-fns/formatISO'
import { isValid } from 'date-fns/isValid'
import { parseISO } from 'date-fns/parseISO'

/** `YYYY-MM-DD`. String order is date order. */
export type IsoDate = string

// Asia/Muscat is UTC+4 and has no daylight saving time.
const MUSCAT_OFFSET_MS = 4 * 60 * 60 * 1000

const toIsoDate = (localDate: Date): IsoDate => formatISO(localDate, { representation: 'date' })

const toMuscatTimestamp = (instant: Date): string => new Date(instant.getTime() + MUSCAT_OFFSET_MS).toISOString()

export const getMuscatDate = (instant: Date): IsoDate => toMuscatTimestamp(instant).slice(0, 10)

/** `HH:MM` on a 24-hour clock. */
export const getMuscatTime = (instant: Date): string => toMuscatTimestamp(instant).slice(11, 16)

export const getMuscatInstant = (date: IsoDate, time: string): Date =>
  new Date(Date.parse(`${date}T${time}:00Z`) - MUSCAT_OFFSET_MS)

export const isCalendarDate = (date: string): boolean => isValid(parseISO(date))

export const addCalendarDays = (date: IsoDate, dayCount: number): IsoDate =>
  toIsoDate(addDays(parseISO(date), dayCount))

/** Clamps to the last day of a shorter month. */
export const addCalendarMonths = (date: IsoDate, monthCount: number): IsoDate =>
  toIsoDate(addMonths(parseISO(date), monthCount))

export const countDaysBetween = (startDate: IsoDate, endDate: IsoDate): number =>
  differenceInCalendarDays(parseISO(endDate), parseISO(startDate))

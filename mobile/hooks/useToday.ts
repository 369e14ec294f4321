import { getMuscatDate, type IsoDate } from '@qist/rules'
import { useState } from 'react'

/** The date in Muscat when the component mounted. */
export const useToday = (): IsoDate => useState(() => getMuscatDate(new Date()))[0]

import { Image } from 'expo-image'

import mark from '@/assets/mark.png'

export const BrandMark = ({ size }: { size: number }) => (
  <Image source={mark} accessibilityLabel="" style={{ width: size, height: size }} />
)

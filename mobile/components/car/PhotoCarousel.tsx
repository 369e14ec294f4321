import type { Car } from '@qist/contract'
import { useEffect, useState } from 'react'
import { Pressable, View } from 'react-native'
import { Gesture, GestureDetector } from 'react-native-gesture-handler'
import Animated, { clamp, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated'
import { scheduleOnRN } from 'react-native-worklets'

import { CarPhoto } from '@/components/car/CarPhoto'
import { carMessages } from '@/lang/carMessages'
import { useDirection, useTranslator } from '@/lang/language'

const SWIPE_ACTIVATION_PIXELS = 12
// A flick counts as the distance that it would travel in this time.
const FLICK_SECONDS = 0.2

export const PhotoCarousel = ({ car: { photoUrls, thumbnailUrl } }: { car: Car }) => {
  const t = useTranslator(carMessages)
  const forwardSign = useDirection() === 'rtl' ? 1 : -1
  const [selectedIndex, setSelectedIndex] = useState(0)
  const lastIndex = Math.max(photoUrls.length - 1, 0)
  const index = Math.min(selectedIndex, lastIndex)
  const width = useSharedValue(1)
  // In photos: 1.5 is halfway between the second and the third.
  const position = useSharedValue(0)

  useEffect(() => position.set(withTiming(index)), [index, position])

  const swipe = Gesture.Pan()
    .activeOffsetX([-SWIPE_ACTIVATION_PIXELS, SWIPE_ACTIVATION_PIXELS])
    .failOffsetY([-SWIPE_ACTIVATION_PIXELS, SWIPE_ACTIVATION_PIXELS])
    .onUpdate(({ translationX }) => {
      position.set(clamp(index + (forwardSign * translationX) / width.get(), 0, lastIndex))
    })
    .onEnd(({ translationX, velocityX }) => {
      const step = Math.round((forwardSign * (translationX + velocityX * FLICK_SECONDS)) / width.get())
      const nextIndex = clamp(index + clamp(step, -1, 1), 0, lastIndex)
      position.set(withTiming(nextIndex))
      scheduleOnRN(setSelectedIndex, nextIndex)
    })

  const stripStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: forwardSign * position.get() * width.get() }],
  }))

  return (
    <GestureDetector gesture={swipe} touchAction="pan-y">
      <View
        testID="carousel"
        collapsable={false}
        className="aspect-[1.6] overflow-hidden bg-photo"
        onLayout={(event) => width.set(event.nativeEvent.layout.width)}
      >
        <Animated.View style={[{ flex: 1, flexDirection: 'row' }, stripStyle]}>
          {photoUrls.map((url, photoIndex) => (
            <CarPhoto
              key={photoIndex}
              url={photoIndex <= index + 1 ? url : null}
              placeholderUrl={photoIndex === 0 ? thumbnailUrl : null}
              className="h-full w-full"
            />
          ))}
        </Animated.View>
        {photoUrls.length > 1 && (
          <Pressable
            role="button"
            aria-label={t('nextPhoto', { position: index + 1, photoCount: photoUrls.length })}
            onPress={() => setSelectedIndex((index + 1) % photoUrls.length)}
            className="absolute bottom-0 h-11 flex-row items-end gap-1.5 self-center px-4 pb-3 active:opacity-60"
          >
            {photoUrls.map((_, photoIndex) => (
              <View
                key={photoIndex}
                className={`h-1.5 rounded-full ${photoIndex === index ? 'w-5 bg-accent' : 'w-1.5 bg-control'}`}
              />
            ))}
          </Pressable>
        )}
      </View>
    </GestureDetector>
  )
}

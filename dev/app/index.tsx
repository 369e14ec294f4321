import '../../mobile/theme.css'

import { registerRootComponent } from 'expo'
import { Platform } from 'react-native'

import { App } from '@/App'
import { getApiUrl } from '@/config/environment'
import { createDeviceServices } from '@/services/deviceServices'

import { createBannerPresenter } from './bannerPresenter'
import { createDevicePresenter } from './devicePresenter'
import { addLocalPushChannel } from './localPushChannel'
import { TestLoginHint } from './TestLoginHint'

const presenter = Platform.OS === 'web' ? createBannerPresenter() : createDevicePresenter()
const services = { ...addLocalPushChannel(createDeviceServices(getApiUrl()), presenter), SignInHint: TestLoginHint }

registerRootComponent(() => <App services={services} />)

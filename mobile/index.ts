import './theme.css'

import { registerRootComponent } from 'expo'
import { createElement } from 'react'

import { App } from '@/App'
import { getReleaseApiUrl } from '@/config/environment'
import { createDeviceServices } from '@/services/deviceServices'

const services = createDeviceServices(getReleaseApiUrl())

registerRootComponent(() => createElement(App, { services }))

import '@expo/metro-runtime'
import { registerRootComponent } from 'expo'

import { DevRoot } from './DevRoot'
import './preview.css'

registerRootComponent(DevRoot)

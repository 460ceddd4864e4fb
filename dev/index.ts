import '@expo/metro-runtime';
import './textInputState';

import { registerApp } from '@/registerApp';

import { createBrowserServices } from './browserServices';

registerApp(createBrowserServices());

import '@expo/metro-runtime';
import './browser.css';
import './compatibilityClick';
import './inputFocus';
import './textInputState';
import './browserBackButton';
import './taskScheduler';

import { registerApp } from '@/registerApp';

import { createBrowserServices } from './browserServices';

registerApp(createBrowserServices());

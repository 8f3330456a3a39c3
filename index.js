import './platform/phone/engine';
import {createPhonePlatform} from './platform/phone/platform';
import {phoneViews} from './platform/phone/views';
import {createServices} from './services/createServices';
import {startApp} from './views/startApp';

startApp({platform: createPhonePlatform(), views: phoneViews, createServices});

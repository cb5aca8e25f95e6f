import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { wearLink } from '@modules/wear-link';
import { workoutTimer } from './modules/workout-timer';
import './src/browser.css';
import { WearApp } from './src/WearApp';
import { WristStore } from './src/wristStore';

const store = new WristStore({ storage: AsyncStorage, link: wearLink, timer: workoutTimer });

registerRootComponent(() => createElement(WearApp, { store }));

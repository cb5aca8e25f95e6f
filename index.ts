import 'expo-router/entry';
import { runningStore } from '@/store/launch';

runningStore();

import 'expo-router/entry';
import { readShopAhead } from './data';

readShopAhead();

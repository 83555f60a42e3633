import { MapPage } from '@/components/TownMap/browser/MapPage';
import { MAP_PAGE_PATH } from '@/components/TownMap/scene';
import { App } from './App';

export const Root = window.location.pathname === MAP_PAGE_PATH ? MapPage : App;

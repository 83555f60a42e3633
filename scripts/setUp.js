import { buildIfNeeded } from './build.js';
import { installIfNeeded } from './install.js';

installIfNeeded();
buildIfNeeded();
